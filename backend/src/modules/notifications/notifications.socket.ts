import { PUSH_CHANNEL } from '@tapri/contract';
import type { Server, Socket } from 'socket.io';

import type { Context } from '../../context';
import { admitting, type Caller, type CallerSocket } from '../../socket/admission';
import type { EventHandlers } from '../../socket/events';
import { inFrontRoomOf } from '../../socket/realtime';
import { reconnectEveryone } from '../../socket/reconnect';
import { prepareFindDevice } from './tokens.service';

export function notificationsEvents({
  pusher,
}: Context): EventHandlers<'push.listen' | 'push.test'> {
  return {
    async 'push.listen'(wish, { id, socket }) {
      await (wish.in_front ? socket.join(inFrontRoomOf(id)) : socket.leave(inFrontRoomOf(id)));

      pusher.listen(socket, wish.in_front ? 'appInFront' : 'appBehind', wish.since);
      return {};
    },

    'push.test'({ delay_s }, { socket }) {
      setTimeout(() => socket.emit('push', { kind: 'test' }), delay_s * 1000).unref();
      return Promise.resolve({});
    },
  };
}

/** Serves pushes alone, to a caller that has only a device's push token. */
export function acceptPushChannels(io: Server, context: Context): void {
  const channels = io.of(PUSH_CHANNEL);
  const findDevice = prepareFindDevice(context.database);

  async function identify(channel: Socket): Promise<Caller> {
    const device = await findDevice(channel.handshake.auth.token);

    return { id: device.session_id, account_id: device.profile_id };
  }

  channels.use(admitting(identify, context));

  // It asks again, because a sign-out during the handshake finds no channel in the room to close.
  channels.on('connection', (channel: CallerSocket) => {
    void channel.join(channel.data.id);

    findDevice(channel.handshake.auth.token).then(
      device => context.pusher.listen(channel, 'channel', device.registered_at),
      () => channel.conn.close(),
    );
  });

  context.cluster.onEventsLost(() => reconnectEveryone(channels));
}
