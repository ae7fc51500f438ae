import { aChat, aMember } from './support/builders';
import { withServer } from './support/server';

withServer();

function nextPush({ socket }, kinds = ['chat']) {
  return new Promise(resolve =>
    socket.on('push', push => kinds.includes(push.kind) && resolve(push)),
  );
}

test("a change of preferences reaches the member's phones", async () => {
  const { bilal, bilalPhone } = await aChat();

  await bilal.http.patch('/notification-preferences').send({ show_previews: false });

  expect(await bilalPhone.received('notifications.changed')).toHaveLength(1);
});

test.each([true, false])(
  'with in_front %s, a phone gets no push about a message that it has',
  async in_front => {
    const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
    await bilalPhone.ask('push.listen', { in_front });
    const firstPush = nextPush(bilalPhone, ['chat', 'friend_request']);

    await ashaPhone.send(chat, 'hi');
    await (await aMember()).http.post('/friendships').send({ profile_id: bilal.id });

    expect(await firstPush).toMatchObject({ kind: 'friend_request' });
  },
);

test('a phone that comes back asks for the pushes that it missed', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  await ashaPhone.send(chat, 'missed');
  const push = nextPush(bilalPhone);

  await bilalPhone.ask('push.listen', { in_front: false, since: chat.created_at });

  expect(await push).toMatchObject({ unread: [{ preview: 'missed' }] });
});

test.each([
  [false, 0],
  [true, 1],
])('with in_front %s, a phone hears of presence %i times', async (in_front, count) => {
  const { ashaPhone, bilalPhone } = await aChat();
  await bilalPhone.ask('push.listen', { in_front: !in_front });
  await bilalPhone.ask('push.listen', { in_front });

  await ashaPhone.ask('presence.ping');

  expect(await bilalPhone.received('presence')).toHaveLength(count);
});

test('a test push goes to the phone that asked for it', async () => {
  const phone = await (await aMember()).connect();
  const push = new Promise(resolve => phone.socket.once('push', resolve));

  await phone.ask('push.test', { delay_s: 0 });

  expect(await push).toEqual({ kind: 'test' });
});
