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
