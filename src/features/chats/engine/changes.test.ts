import { range } from 'es-toolkit';

import { anAttachment, BILAL, ME } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

const DELETED = { body: null, attachment: null, deleted_for_all: true };

test('an edit made offline is sent after a restart', async () => {
  const phone = await anEngine();
  const { id } = phone.chat.write(ME, 'typo');
  phone.server.goDown();
  phone.engine.outbox.add(phone.chat.id, { kind: 'edit', message_id: id, body: 'fixed' });
  await phone.kill();

  phone.server.comeBack();
  const { stored } = await anEngine(phone);

  expect(stored()).toEqual(['fixed']);
});

test('an edit queued offline leaves deleted what another device deleted', async () => {
  const { engine, server, chat, shown, state } = await anEngine();
  const message = chat.write(ME, 'regret');
  server.goDown();
  engine.outbox.add(chat.id, { kind: 'edit', message_id: message.id, body: 'back' });
  chat.change(message, DELETED);

  server.comeBack();
  await settle();

  expect([shown(), state().outbox]).toEqual([[null], []]);
});

test('an unread message that is deleted stops counting', async () => {
  const { chat, state } = await anEngine();

  chat.change(chat.write(BILAL, 'oops'), DELETED);

  expect(state().chats[chat.id].unread_count).toBe(0);
});

test('a deleted message leaves no text in the saved copy', async () => {
  const { device, chat } = await anEngine();
  const message = chat.write(BILAL, 'secret');
  await settle(1000);

  chat.change(message, DELETED);
  await settle(1000);

  expect(await device.storage.getItem(`chat:${chat.id}`)).not.toContain('secret');
});

test("a deleted message's file is erased from the phone", async () => {
  const { device, chat } = await anEngine();
  const attachment = anAttachment();

  chat.change(chat.write(BILAL, null, { attachment }), DELETED);

  expect(device.files.forgetDownloads).toHaveBeenCalledWith(attachment.id);
});

test('a file is erased also when its message is too old to have been saved', async () => {
  const phone = await anEngine();
  const attachment = anAttachment();
  const message = phone.chat.write(BILAL, null, { attachment });
  for (const number of range(100)) phone.chat.write(BILAL, String(number));
  await phone.kill();
  await anEngine(phone);

  phone.chat.change(message, DELETED);

  expect(phone.device.files.forgetDownloads).toHaveBeenCalledWith(attachment.id);
});

test.each([
  { kind: 'edit', body: 'fixed' },
  { kind: 'delete', scope: 'everyone' },
  { kind: 'respond', emoji: '👍' },
])('a change of kind $kind whose event arrives needs no catch-up', async change => {
  const { engine, server, chat } = await anEngine();

  engine.outbox.add(chat.id, { ...change, message_id: chat.write(ME, 'typo').id });
  await settle();

  expect(server.received('POST /catch-up')).toHaveLength(1);
});

test('an edit whose event is lost is fetched', async () => {
  const { engine, server, chat, shown } = await anEngine();
  const { id } = chat.write(ME, 'typo');
  jest.spyOn(server.socket, 'push').mockImplementationOnce(() => {});

  engine.outbox.add(chat.id, { kind: 'edit', message_id: id, body: 'fixed' });
  await settle();

  expect(shown()).toEqual(['fixed']);
});
