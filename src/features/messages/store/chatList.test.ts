import { aPerson, BILAL } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

import { listedChats } from './chatList';
import { ARRANGE } from './kinds';

const listed = ({ chats }, draftIds = []) => listedChats({ chats, entries: [], draftIds });

test('a chat in which nobody has written is not listed', async () => {
  const { state } = await anEngine();

  expect(listed(state())).toEqual([]);
});

test('the chat with the newest message comes first', async () => {
  const { server, chat: earlier, state } = await anEngine();
  const chitra = aPerson('Chitra Nair');
  const later = server.addChat(chitra);

  earlier.write(BILAL, 'hi');
  await settle(1000);
  later.write(chitra, 'hi');
  await settle(1000);

  expect(listed(state())).toMatchObject([{ id: later.id }, { id: earlier.id }]);
});

test('a pinned chat comes before a newer one', async () => {
  const { server, add, chat: pinned, state } = await anEngine();
  pinned.write(BILAL, 'hi');
  await settle(1000);
  server.addChat(BILAL, { kind: 'group', title: 'Goa Plan' }).write(BILAL, 'newer');

  add(ARRANGE, { preference: 'pinned', value: true });
  await settle(1000);

  expect(listed(state())).toMatchObject([{ id: pinned.id }, { title: 'Goa Plan' }]);
});

test('a chat that holds only a draft is listed', async () => {
  const { chat, state } = await anEngine();

  expect(listed(state(), [chat.id])).toMatchObject([{ id: chat.id }]);
});
