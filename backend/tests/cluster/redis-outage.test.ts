import { range } from 'es-toolkit';

import { aMember } from '../support/builders';
import { connectWith } from '../support/clients';
import { aChatAcross, cluster, whileRedisIsDown, withCluster } from './support/cluster';
import { aReceiver, aSender } from './support/load';
import { eventually } from './support/programs';

withCluster();

test('a message sent while Redis is down arrives once it is back, with no later event', async () => {
  const { asha, bilal, chat } = await aChatAcross();
  const sender = aSender(asha, chat.id, cluster.processes[0]);
  const receiver = aReceiver(bilal, chat.id, cluster.processes[1]);
  await sender.send();
  await eventually(() => expect(receiver.received).toHaveLength(1));

  await whileRedisIsDown(sender.send);

  await eventually(() => expect(receiver.received).toEqual(sender.acknowledged));
});

test('a session that signs out while Redis is down loses its socket once it is back', async () => {
  const asha = await aMember();
  const phone = await connectWith(asha.token, cluster.processes[1]);

  await whileRedisIsDown(() => asha.http.post('/auth/sign-out').expect(204));

  await eventually(() => expect(phone.socket.connected).toBe(false));
});

test('each process keeps limiting by itself while Redis is down', async () => {
  const asha = await aMember();
  const match = () => asha.http.post('/contacts/match').send({ numbers: [] });

  await whileRedisIsDown(async () => {
    await Promise.all(range(20).map(() => match().expect(200)));

    expect((await match()).status).toBe(429);
  });
});
