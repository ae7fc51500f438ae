import { BILAL, ME } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';

import { DELETE, EDIT, RESPOND } from '../store/kinds';

const DELETED = { body: null, attachment: null, deleted_for_all: true };

test('an edit made offline is sent after a restart', async () => {
  const phone = await anEngine();
  const { id } = phone.chat.write(ME, 'typo');
  phone.server.goDown();
  phone.add(EDIT, { message_id: id, body: 'fixed' });
  await phone.kill();

  phone.server.comeBack();
  const { stored } = await anEngine(phone);

  expect(stored()).toEqual(['fixed']);
});

test('an edit queued offline leaves deleted what another device deleted', async () => {
  const { add, server, chat, shown, waiting } = await anEngine();
  const message = chat.write(ME, 'regret');
  server.goDown();
  add(EDIT, { message_id: message.id, body: 'back' });
  chat.change(message, DELETED);

  server.comeBack();
  await settle();

  expect([shown(), waiting()]).toEqual([[null], []]);
});

test('an unread message that is deleted stops counting', async () => {
  const { chat, row } = await anEngine();

  chat.change(chat.write(BILAL, 'oops'), DELETED);
  await settle(A_MOMENT);

  expect(row().unread_count).toBe(0);
});

test('a message deleted for me leaves the chat', async () => {
  const { add, chat, shown } = await anEngine();
  const [{ id }] = ['gone', 'stays'].map(body => chat.write(BILAL, body));

  add(DELETE, { message_id: id, scope: 'me' });
  await settle(A_MOMENT);

  expect(shown()).toEqual(['stays']);
});

test.each([
  ['an edit', EDIT, { body: 'fixed' }],
  ['a reaction', RESPOND, { emoji: '👍' }],
])('%s shows from its acknowledgement alone', async (_name, kind, change) => {
  const { add, server, chat, timeline } = await anEngine();
  const { id } = chat.write(ME, 'typo');
  jest.spyOn(server.socket, 'push').mockImplementation(() => {});

  add(kind, { ...change, message_id: id });
  await settle();

  expect(timeline()).toEqual(chat.messages);
  expect(server.received('POST /catch-up')).toHaveLength(1);
});
