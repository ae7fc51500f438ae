import { aChat, aFriendOf, aMember, itemsOf, startChat, twoFriends } from './support/builders';
import { withServer } from './support/server';

withServer();

test('only friends start a chat', async () => {
  const { body } = await startChat(await aMember(), await aMember());

  expect(body.error.code).toBe('not_friends');
});

test('a pair that starts a chat at the same moment gets one chat', async () => {
  const { asha, bilal } = await twoFriends();

  const answers = await Promise.all([startChat(asha, bilal), startChat(bilal, asha)]);

  const chats = await itemsOf(asha, '/conversations');
  expect(chats).toHaveLength(1);
  expect(answers.map(({ body }) => body.id)).toEqual([chats[0].id, chats[0].id]);
});

test('the list gives the last message and the unread count', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  await bilalPhone.send(chat, 'mine');
  await ashaPhone.send(chat, 'one');
  await ashaPhone.send(chat, 'two');

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([
    { last_message: { body: 'two' }, unread_count: 2 },
  ]);
});

test('the list is ordered by last message', async () => {
  const { asha, chat: older, ashaPhone } = await aChat();
  const { body: newer } = await startChat(asha, await aFriendOf(asha));

  await ashaPhone.send(older, 'back on top');

  expect(await itemsOf(asha, '/conversations')).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

test('a long list pages without losing a chat', async () => {
  const asha = await aMember();
  for (let count = 0; count < 252; count++) await startChat(asha, await aFriendOf(asha));

  const { body: first } = await asha.http.get('/conversations');
  const rest = await itemsOf(asha, `/conversations?cursor=${first.next_cursor}`);

  expect(rest).toHaveLength(2);
  expect(new Set([...first.items, ...rest].map(chat => chat.id)).size).toBe(252);
});
