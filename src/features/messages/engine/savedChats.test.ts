import { range, sum } from 'es-toolkit';

import { anAttachment, aPerson, BILAL } from '@test/builders';
import { A_MOMENT, anEngine, relaunchOffline, settle } from '@test/chatEngine';
import { contentsOf } from '@test/device/storage';

const DELETED = { body: null, attachment: null, deleted_for_all: true };

const numbered = count => range(count).map(String);

async function havingSeen(count) {
  const phone = await anEngine();
  const messages = numbered(count).map(body => phone.chat.write(BILAL, body));
  await settle(A_MOMENT);

  return { ...phone, messages };
}

async function savedCounts({ device }) {
  return Object.values(JSON.parse(await device.historyStorage.getItem('counts')));
}

test('a burst of 200 messages shares a few writes', async () => {
  const { device, chat } = await anEngine();
  const setItem = jest.spyOn(device.historyStorage, 'setItem');

  for (const body of numbered(200)) chat.write(BILAL, body);
  await settle(A_MOMENT);

  expect(setItem.mock.calls.length).toBeLessThan(10);
});

test('all that was seen reads offline after a restart', async () => {
  const phone = await relaunchOffline(await havingSeen(200));

  await phone.scrollToStart();

  expect(phone.shown()).toEqual(numbered(200));
});

test.each([100, 3000])('opening a chat of %i reads only its last page', async count => {
  const { history } = await relaunchOffline(await havingSeen(count));

  expect(history().pages.filter(page => page.messages)).toHaveLength(1);
});

test('a chat leaves memory when it closes', async () => {
  const { closeChat, state } = await havingSeen(3);

  closeChat();
  await settle(A_MOMENT);

  expect(state().histories).toEqual({});
});

test('a saved page follows an edit while its chat is closed', async () => {
  const before = await havingSeen(200);
  before.closeChat();
  await settle(A_MOMENT);

  before.chat.change(before.messages[0], { body: 'fixed' });
  const phone = await relaunchOffline(before);
  await phone.scrollToStart();

  expect(phone.shown()[0]).toBe('fixed');
});

test('a deleted message leaves no text on the phone', async () => {
  const { device, chat } = await anEngine();
  const message = chat.write(BILAL, 'secret');
  await settle(A_MOMENT);

  chat.change(message, DELETED);
  await settle(A_MOMENT);

  expect(await contentsOf(device.storage)).not.toContain('secret');
  expect(await contentsOf(device.historyStorage)).not.toContain('secret');
});

test("a deleted message's file is erased, however far back it is", async () => {
  const phone = await anEngine();
  const attachment = anAttachment();
  const message = phone.chat.write(BILAL, null, { attachment });
  for (const body of numbered(100)) phone.chat.write(BILAL, body);
  await phone.kill();
  await anEngine(phone);

  phone.chat.change(message, DELETED);
  await settle(A_MOMENT);

  expect(phone.device.files.forgetDownloads.mock.calls).toEqual([[attachment.id]]);
});

test('a chat keeps its newest 5,000 messages', async () => {
  const phone = await havingSeen(5100);

  phone.closeChat();
  await settle(A_MOMENT);

  const found = await phone.engine.findHeld(({ body }) => ['99', '100'].includes(body));
  expect(found.map(message => message.body)).toEqual(['100']);
});

test('past 100,000 messages in all, the quietest chat gives way', async () => {
  const phone = await havingSeen(200);
  phone.closeChat();
  await settle(A_MOMENT);
  const counts = { [phone.chat.id]: 200, others: 99_800 };
  await phone.device.historyStorage.setItem('counts', JSON.stringify(counts));

  phone.server.addChat(aPerson('Chitra Nair')).write(BILAL, 'one too many');
  await settle(A_MOMENT);

  expect(sum(await savedCounts(phone))).toBe(99_951);
});

test('a page that cannot be read is fetched again', async () => {
  const before = await havingSeen(200);
  await before.kill();
  const { historyStorage } = before.device;
  for (const key of await historyStorage.getAllKeys())
    if (key.startsWith('page:')) await historyStorage.setItem(key, '{broken');

  const phone = await anEngine(before);
  await phone.scrollToStart();

  expect(phone.shown()).toEqual(numbered(200));
});

test('messages whose page could not be written come again after a restart', async () => {
  const before = await havingSeen(1);
  const full = jest.spyOn(before.device.historyStorage, 'setItem').mockRejectedValue(new Error());
  for (const body of ['1', '2']) before.chat.write(BILAL, body);
  await before.kill();
  full.mockRestore();

  const { shown } = await anEngine(before);

  expect(shown()).toEqual(numbered(3));
});
