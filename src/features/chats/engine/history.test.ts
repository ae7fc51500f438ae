import { range } from 'es-toolkit';

import { BILAL } from '@test/builders';
import { anEngine } from '@test/chatEngine';
import { aServer } from '@test/server';

async function jumpBack(count, toNumber) {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const messages = range(count).map(number => chat.write(BILAL, String(number)));
  const phone = await anEngine({ server, chat });
  const held = () => phone.state().chats[chat.id];

  await phone.engine.history.showAround(held(), messages[toNumber].id);
  return { ...phone, held };
}

test('a jump of 10,000 messages loads a page on each side and nothing between', async () => {
  const { shown, held } = await jumpBack(10_100, 100);

  expect(shown()).toEqual(range(50, 151).map(String));
  expect(held().order).toHaveLength(151);
});

test('a new message does not land next to an old excerpt', async () => {
  const { chat, shown } = await jumpBack(300, 0);

  chat.write(BILAL, 'new');

  expect(shown()).not.toContain('new');
});

test('scrolling on from a jump joins the newest messages without a gap', async () => {
  const { engine, shown, held } = await jumpBack(300, 0);

  while (held().excerpt) await engine.history.loadNewer(held());

  expect(shown()).toEqual(range(300).map(String));
});
