import { range } from 'es-toolkit';
import PgBoss from 'pg-boss';

import { aMember } from '../support/builders';
import { accept, dial } from '../support/calls';
import { connectWith, httpWith } from '../support/clients';
import { openChannel, registerToken } from '../support/pushes';
import { server } from '../support/server';
import { aChatAcross, cluster, withCluster } from './support/cluster';
import { eventually } from './support/programs';

withCluster();

const nextEvent = (phone, event) => new Promise(resolve => phone.socket.once(event, resolve));

test('two processes that start together on an empty database both become ready', async () => {
  const answers = await Promise.all(cluster.processes.map(({ url }) => fetch(`${url}/readyz`)));

  expect(answers.map(answer => answer.status)).toEqual([204, 204]);
});

test('a message reaches a phone on the other process', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChatAcross();
  const arrival = nextEvent(bilalPhone, 'message.new');

  await ashaPhone.send(chat, 'Chai?');

  expect((await arrival).body).toBe('Chai?');
});

test.each([
  ['typing', 'typing'],
  ['presence.ping', 'presence'],
])('%s reaches a phone on the other process', async (sent, heard) => {
  const { asha, chat, ashaPhone, bilalPhone } = await aChatAcross();
  const arrival = nextEvent(bilalPhone, heard);

  await ashaPhone.ask(sent, { conversation_id: chat.id });

  expect((await arrival).profile_id).toBe(asha.id);
});

test('a call rings, is answered and is signalled across processes', async () => {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChatAcross();
  const [ring, offer] = [nextEvent(bilalPhone, 'call.ring'), nextEvent(ashaPhone, 'call.offer')];
  const description = { type: 'offer', sdp: 'v=0' };

  await dial(ashaPhone, chat);
  const call = await accept(bilalPhone, await ring);
  await bilalPhone.ask('call.offer', { call_id: call.id, to: asha.id, description });

  expect(await offer).toMatchObject({ from: bilal.id, description });
});

test('a push reaches a channel on the other process, once', async () => {
  const { bilal, chat, ashaPhone } = await aChatAcross();
  const channel = await openChannel(bilal, await registerToken(bilal), cluster.processes[1]);
  const earlier = await channel.received('chat');

  await ashaPhone.send(chat, 'Chai?');

  const pushes = (await channel.received('chat')).slice(earlier.length);
  expect(pushes).toMatchObject([{ unread: [{ preview: 'Chai?' }] }]);
});

test("signing out closes the session's socket on the other process", async () => {
  const asha = await aMember();
  const hangUp = nextEvent(await connectWith(asha.token, cluster.processes[1]), 'disconnect');

  await asha.http.post('/auth/sign-out');

  expect(await hangUp).toBe('io server disconnect');
});

test('a rate limit counts requests to both processes', async () => {
  const { token } = await aMember();
  const match = index =>
    httpWith(token, cluster.processes[index % 2])
      .post('/contacts/match')
      .send({ numbers: [] });
  await Promise.all(range(20).map(index => match(index).expect(200)));

  expect((await match(0)).status).toBe(429);
});

test('a job runs on one process only', async () => {
  const job = 'purge-spent-forecasts';
  const runs = () => cluster.processes.flatMap(({ output }) => [...output().matchAll(job)]).length;
  const queue = new PgBoss({ connectionString: server.databaseUrl, schedule: false });
  await queue.start();
  const runsBefore = runs();

  const id = await queue.send(job, {});
  await eventually(async () => expect((await queue.getJobById(job, id)).state).toBe('completed'));
  await queue.stop();

  expect(runs()).toBe(runsBefore + 1);
});
