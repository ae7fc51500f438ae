import { range } from 'es-toolkit';

import { aChat, aFriendOf, aMember, startChat } from './support/builders';
import { withServer } from './support/server';

withServer();

async function catchUp(member, revisions) {
  const { body } = await member.http.post('/catch-up').send({ revisions }).expect(200);
  return body;
}

test('brings only the messages after the revision that the phone holds', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'held');
  await ashaPhone.send(chat, 'missed');

  const { changes } = await catchUp(bilal, { [chat.id]: 1 });

  expect(changes).toMatchObject([{ messages: [{ body: 'missed' }], restart: false }]);
});

test('leaves out a chat that has not changed', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'held');

  expect((await catchUp(bilal, { [chat.id]: 1 })).changes).toEqual([]);
});

test('brings a missed receipt', async () => {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'hi');
  await bilalPhone.ask('read', { conversation_id: chat.id, message_id: message.id });

  const { changes } = await catchUp(asha, { [chat.id]: 1 });

  expect(changes[0].conversation.members).toContainEqual(
    expect.objectContaining({ profile_id: bilal.id, last_read_at: message.sent_at }),
  );
});

test('restarts from the newest page when more than a page was missed', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  await Promise.all(range(60).map(number => ashaPhone.send(chat, String(number))));

  const [{ restart, messages }] = (await catchUp(bilal, { [chat.id]: 1 })).changes;

  expect(restart).toBe(true);
  expect(messages.map(message => message.body)).toEqual(range(10, 60).reverse().map(String));
});

test('restarts a phone that is ahead of the server', async () => {
  const { bilal, chat } = await aChat();

  expect((await catchUp(bilal, { [chat.id]: 9 })).changes).toMatchObject([{ restart: true }]);
});

test("treats somebody else's chat as removed", async () => {
  const { chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'private');

  expect(await catchUp(await aMember(), { [chat.id]: 0 })).toMatchObject({
    changes: [],
    removed_ids: [chat.id],
  });
});

test('answers for 20 chats at a time', async () => {
  const asha = await aMember();
  await Promise.all(range(21).map(async () => startChat(asha, await aFriendOf(asha))));

  const { changes, has_more } = await catchUp(asha, {});

  expect([changes.length, has_more]).toEqual([20, true]);
});
