import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { io } from 'socket.io-client';

import { twoFriends } from './api';
import { shown } from './steps';

export async function directChatOf(member, friend) {
  const { data } = await member.http.post('/conversations', {
    kind: 'direct',
    member_ids: [friend.id],
  });

  return data;
}

/** Sends messages as `member` from a device that the journey does not show. */
export async function writeAs(member, chat, bodies: string[], fields = {}) {
  const socket = io(process.env.VITE_SERVER_URL, {
    transports: ['websocket'],
    auth: { token: member.token },
    forceNew: true,
  });
  const send = body =>
    socket.emitWithAck('message.send', {
      conversation_id: chat.id,
      client_id: randomUUID(),
      body,
      ...fields,
    });

  return Promise.all(bodies.map(send)).finally(() => socket.close());
}

export async function aLongChat(count) {
  const { asha, bilal } = await twoFriends();
  const chat = await directChatOf(asha, bilal);
  const messages = await writeAs(
    asha,
    chat,
    range(count).map(number => `line ${number}`),
  );

  return { asha, bilal, chat, messages };
}

export async function holdMessage(phone: Page, text: string) {
  await shown(phone, text).hover();
  await phone.mouse.down();
  await shown(phone, 'Message actions').waitFor();
  await phone.mouse.up();
}

export async function swipeRight(phone: Page, text: string) {
  const { y } = await shown(phone, text).boundingBox();

  await phone.mouse.move(60, y + 8);
  await phone.mouse.down();
  await phone.mouse.move(200, y + 8, { steps: 6 });
  await phone.mouse.up();
}

/** Needs a browser with a fake microphone. */
export async function recordVoiceNote(phone: Page) {
  await phone.getByLabel('Record a voice note').hover();
  await phone.mouse.down();
  await phone
    .getByRole('timer')
    .filter({ hasText: /0:0[3-9]/ })
    .waitFor();
  await phone.mouse.up();
}
