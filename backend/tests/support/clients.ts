import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';
import request from 'supertest';

import { server } from './server';

export function anonymous() {
  return request(server.url);
}

export function httpWith(token: string, { url, ca } = server) {
  return request.agent(url).ca(ca).auth(token, { type: 'bearer' });
}

/** One connected device. It records every event that the server sends it. */
export async function connectWith(token: unknown, { url, ca } = server) {
  const socket = io(url, {
    ca,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  const events = [];

  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const ask = (event: string, payload?: unknown) => socket.emitWithAck(event, payload);

  return {
    socket,
    ask,
    send: (chat, body, fields = {}) =>
      ask('message.send', { conversation_id: chat.id, client_id: randomUUID(), body, ...fields }),

    /** Every such event so far. A round trip first lets anything on its way arrive. */
    async received(event: string) {
      await ask('round trip');
      return events.filter(({ name }) => name === event).map(({ payload }) => payload);
    },
  };
}
