import { range } from 'es-toolkit';

import { aChat, aFriendOf, aMember, startChat } from './support/builders';
import { withServer } from './support/server';

withServer();

async function catchUp(member, revisions, options = {}) {
  const { body } = await member.http
    .post('/catch-up')
    .send({ revisions, ...options })
    .expect(200);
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
  const { marks_cursor } = await catchUp(asha, {});
  await bilalPhone.ask('read', { conversation_id: chat.id, message_id: message.id });

  const { receipts } = await catchUp(asha, { [chat.id]: 1 }, { marks_since: marks_cursor });

  expect(receipts).toMatchObject([{ profile_id: bilal.id, last_read_at: message.sent_at }]);
});

test("says what the member's own mark leaves unread, and tells nobody else", async () => {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const [first, second] = [await ashaPhone.send(chat, '1'), await ashaPhone.send(chat, '2')];
  await bilalPhone.ask('read', { conversation_id: chat.id, message_id: first.id });

  const answers = await Promise.all(
    [bilal, asha].map(member => catchUp(member, { [chat.id]: 2 }, { marks_since: '0' })),
  );

  expect(answers.map(({ receipts }) => receipts[0].unread)).toEqual([
    { count: 1, until: second.sent_at },
    undefined,
  ]);
});

test("brings no receipt from somebody else's chat", async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'private');
  await bilalPhone.ask('read', { conversation_id: chat.id, message_id: message.id });

  const { receipts } = await catchUp(await aMember(), { [chat.id]: 1 }, { marks_since: '0' });

  expect(receipts).toEqual([]);
});

test("gives a new phone a chat's row without its history", async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'hi');

  const { changes } = await catchUp(bilal, {}, { rows_only: true });

  expect(changes).toMatchObject([
    { conversation: { last_message: { body: 'hi' }, unread_count: 1 }, messages: [] },
  ]);
});

test('two ranges of ids share the chats between them', async () => {
  const asha = await aMember();
  const started = await Promise.all(
    range(3).map(async () => startChat(asha, await aFriendOf(asha))),
  );
  const [first, second, third] = started.map(({ body }) => body.id).sort();

  const answers = [
    await catchUp(asha, {}, { until: second }),
    await catchUp(asha, {}, { after: second }),
  ];

  expect(
    answers.map(({ changes }) => changes.map(change => change.conversation.id).sort()),
  ).toEqual([[first, second], [third]]);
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
