import { randomUUID } from 'node:crypto';

import { PUSH_CHANNEL, pushSchema } from '@tapri/contract';
import { io } from 'socket.io-client';

import { aMember } from './builders';
import { server } from './server';

export async function registerToken(member) {
  const token = randomUUID();
  await member.http.put('/device-token').send({ token, platform: 'Android' }).expect(204);

  return token;
}

/** A phone that listens for the member's pushes. */
export async function openChannel(member, token?, { url } = server) {
  const socket = io(url + PUSH_CHANNEL, {
    auth: { token: token ?? (await registerToken(member)) },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const pushes = [];

  socket.on('push', push => pushes.push(pushSchema.parse(push)));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** Every push of a kind so far. Pushes keep their order, so a fresh friend request marks the end. */
  async function received(kind: string) {
    const marker = await aMember();
    const arrival = new Promise(resolve =>
      socket.on('push', push => push.profile_id === marker.id && resolve(push)),
    );

    await marker.http.post('/friendships').send({ profile_id: member.id });
    await arrival;
    return pushes.filter(push => push.kind === kind && push.profile_id !== marker.id);
  }

  return { socket, received, last: async kind => (await received(kind)).at(-1) };
}
