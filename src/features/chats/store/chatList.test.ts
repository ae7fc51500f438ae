import { aPerson, BILAL } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

import { listedChats } from './chatList';

test('a chat in which nobody has written is not listed', async () => {
  const { state } = await anEngine();

  expect(listedChats(state())).toEqual([]);
});

test('the chat with the newest message comes first', async () => {
  const { server, chat: earlier, state } = await anEngine();
  const chitra = aPerson('Chitra Nair');
  const later = server.addChat(chitra);

  earlier.write(BILAL, 'hi');
  await settle(1000);
  later.write(chitra, 'hi');
  await settle();

  expect(listedChats(state())).toMatchObject([{ id: later.id }, { id: earlier.id }]);
});

test('a pinned chat comes before a newer one', async () => {
  const { server, engine, chat: pinned, state } = await anEngine();
  pinned.write(BILAL, 'hi');
  await settle(1000);
  server.addChat(BILAL, { kind: 'group', title: 'Goa Plan' }).write(BILAL, 'newer');

  engine.outbox.add(pinned.id, { kind: 'arrange', preference: 'pinned', value: true });
  await settle();

  expect(listedChats(state())).toMatchObject([{ id: pinned.id }, { title: 'Goa Plan' }]);
});

test('a chat that holds only a draft is listed', async () => {
  const { engine, chat, state } = await anEngine();

  engine.saveDraft(chat.id, 'hello');

  expect(listedChats(state())).toMatchObject([{ id: chat.id }]);
});
