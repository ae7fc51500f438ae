import { aChat, aFriendOf, itemsOf, startChat } from './support/builders';
import { withServer } from './support/server';

withServer();

const upTo = (chat, message) => ({ conversation_id: chat.id, message_id: message.id });

test('a delivered message is not yet read', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'hi');

  await bilalPhone.ask('delivered', upTo(chat, message));

  expect(await ashaPhone.received('receipt')).toMatchObject([
    { last_delivered_at: message.sent_at, last_read_at: null },
  ]);
});

test('a read message is also delivered', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'hi');

  await bilalPhone.ask('read', upTo(chat, message));

  expect(await ashaPhone.received('receipt')).toMatchObject([
    { last_delivered_at: message.sent_at, last_read_at: message.sent_at },
  ]);
});

test('reading one message leaves later ones unread', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const [first] = await Promise.all([ashaPhone.send(chat, '1'), ashaPhone.send(chat, '2')]);

  await bilalPhone.ask('read', upTo(chat, first));

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([{ unread_count: 1 }]);
});

test('a read mark never moves back', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const [first, second] = [await ashaPhone.send(chat, '1'), await ashaPhone.send(chat, '2')];

  await bilalPhone.ask('read', upTo(chat, second));
  await bilalPhone.ask('read', upTo(chat, first));

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([{ unread_count: 0 }]);
});

test('reading on one device reaches another', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const tablet = await bilal.connect();

  await bilalPhone.ask('read', upTo(chat, await ashaPhone.send(chat, 'hi')));

  expect(await tablet.received('receipt')).toMatchObject([
    { profile_id: bilal.id, last_read_at: expect.any(String) },
  ]);
});

test("a message from another chat does not move this chat's mark", async () => {
  const { asha, chat, ashaPhone } = await aChat();
  const { body: otherChat } = await startChat(asha, await aFriendOf(asha));

  const answer = await ashaPhone.ask('read', upTo(chat, await ashaPhone.send(otherChat, 'hi')));

  expect(answer.error.code).toBe('not_found');
});
