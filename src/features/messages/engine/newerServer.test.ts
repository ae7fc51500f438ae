import { aPerson, BILAL } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';
import { aServer } from '@test/server';

test.each([
  ['card', { card: { kind: 'hologram' } }],
  ['notice', { notice: { kind: 'teleported' } }],
  ['file', { attachment: { kind: 'smell' } }],
])('a %s of an unknown kind costs only its own message', async (_name, content) => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  chat.write(BILAL, 'before');
  chat.write(BILAL, null, content);

  const { timeline } = await anEngine({ server, chat });

  expect(timeline()).toMatchObject([{ body: 'before' }, { unreadable: content }]);
});

test('a chat of an unknown kind costs only itself', async () => {
  const server = aServer();
  server.addChat(aPerson('Chitra Nair'), { kind: 'channel' });

  const { state, chat } = await anEngine({ server });

  expect(Object.keys(state().chats)).toEqual([chat.id]);
});

test('a revision that came in an unknown event is stepped over', async () => {
  const { server, chat, shown } = await anEngine();

  server.socket.push('message.levitated', { revision: ++chat.conversation.revision });
  chat.write(BILAL, 'after');
  await settle(A_MOMENT);

  expect(shown()).toEqual(['after']);
});

test('after a restore the phone equals the server, though their revisions agree', async () => {
  const { server, chat, shown, stored } = await anEngine();
  for (const body of ['1', '2', '3', 'lost', 'lost']) chat.write(BILAL, body);
  await settle(A_MOMENT);
  server.goDown();

  server.restoreBackup(chat, 3);
  for (const body of ['4', '5']) chat.write(BILAL, body);
  server.comeBack();
  await settle(A_MOMENT);

  expect(shown()).toEqual(stored());
});
