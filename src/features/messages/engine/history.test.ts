import { range, sumBy } from 'es-toolkit';

import { BILAL } from '@test/builders';
import { A_MOMENT, anEngine, relaunchOffline, settle } from '@test/chatEngine';
import { aServer } from '@test/server';

import { END } from '../store/pages';

/** A new phone, in a chat that already has this many messages. */
async function inAChatOf(count) {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const messages = range(count).map(number => chat.write(BILAL, String(number)));

  return { ...(await anEngine({ server, chat })), messages };
}

async function jumpBack(count, toNumber) {
  const phone = await inAChatOf(count);

  await phone.engine.history.showAround(phone.chat.id, phone.messages[toNumber].id);
  return phone;
}

test('a jump of 10,000 messages loads a page on each side and nothing between', async () => {
  const { shown, history } = await jumpBack(10_100, 100);

  expect(shown()).toEqual(range(50, 151).map(String));
  expect(sumBy(history().pages, page => page.count)).toBe(151);
});

test('a new message does not land next to an old excerpt', async () => {
  const { chat, shown } = await jumpBack(300, 0);

  chat.write(BILAL, 'new');
  await settle(A_MOMENT);

  expect(shown()).not.toContain('new');
});

test('scrolling on from a jump joins the newest messages without a gap', async () => {
  const { engine, chat, shown, history } = await jumpBack(300, 0);

  while (history().shown.to !== END) await engine.history.loadNewer(chat.id);

  expect(shown()).toEqual(range(300).map(String));
});

test('a place that was jumped to opens again offline', async () => {
  const before = await jumpBack(300, 0);
  const { engine, chat, shown } = await relaunchOffline(before);

  await engine.history.showAround(chat.id, before.messages[0].id);

  expect(shown()).toEqual(range(51).map(String));
});

test('an edit reaches a page that was already on its way', async () => {
  const { engine, server, chat, messages, shown } = await inAChatOf(60);
  const route = `GET /conversations/${chat.id}/messages`;
  const answer = server.routes[route];
  server.routes[route] = query => {
    const page = JSON.stringify(answer(query));
    chat.change(messages[0], { body: 'fixed' });
    return JSON.parse(page);
  };

  await engine.history.loadOlder(chat.id);

  expect(shown()[0]).toBe('fixed');
});
