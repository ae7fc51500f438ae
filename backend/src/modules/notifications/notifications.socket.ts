import { PUSH_CHANNEL, type EventPayload, type ServerEvent } from '@tapri/contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { actAs } from '../../actor';
import { describeError } from '../../config/logger';
import type { ServerOptions } from '../../context';
import { Refusal } from '../../errors';
import type { Realtime } from '../../socket/realtime';
import { reconnectEveryone } from '../../socket/reconnect';
import { PUSH_TRIGGERS, pushesSince, type Pushes } from './pushes.service';
import { prepareFindDevice, type RegisteredDevice } from './tokens.service';

interface Listener extends RegisteredDevice {
  /** Settles once all that is queued for this channel has been sent. */
  sent: Promise<unknown>;
}

type Channel = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Listener>;

/**
 * Serves the push channel, and returns a `Realtime` whose events also become pushes. A recipient
 * with no channel open costs one map lookup.
 */
export function withPushes(realtime: Realtime, io: Server, options: ServerOptions): Realtime {
  const { database, logger, cluster } = options;
  const channels = io.of(PUSH_CHANNEL);
  const findDevice = prepareFindDevice(database);

  /** One at a time, so that a notification's removal never overtakes it. */
  function send(channel: Channel, pushes: Pushes): void {
    const asMember = actAs(channel.data.profile_id, options, realtime);

    channel.data.sent = channel.data.sent
      .then(() => (Array.isArray(pushes) ? pushes : asMember(pushes)))
      .then(ready => ready.forEach(push => channel.emit('push', push)))
      .catch((error: unknown) => logger.error('push failed', describeError(error)));
  }

  channels.use((channel: Channel, next) => {
    findDevice(channel.handshake.auth.token).then(
      device => {
        channel.data = { ...device, sent: Promise.resolve() };
        next();
      },
      (error: unknown) => (error instanceof Refusal ? next(error) : channel.conn.close()),
    );
  });

  channels.on('connection', (channel: Channel) => {
    const { profile_id, session_id, registered_at } = channel.data;

    void channel.join([profile_id, session_id]);
    send(channel, me => pushesSince(me, registered_at));

    // A sign-out during the handshake finds no channel in the session's room to close.
    findDevice(channel.handshake.auth.token).catch(() => channel.conn.close());
  });

  function pushHere<Event extends ServerEvent>(
    memberIds: string[],
    event: Event,
    payload: EventPayload<Event>,
  ): void {
    const trigger = PUSH_TRIGGERS[event];

    for (const memberId of memberIds) {
      channels.adapter.rooms.get(memberId)?.forEach(channelId => {
        const channel = channels.sockets.get(channelId);
        if (channel && trigger) send(channel as Channel, trigger(payload, memberId));
      });
    }
  }

  const pushEverywhere = cluster.everywhere('push', pushHere);
  cluster.onEventsLost(() => reconnectEveryone(channels));

  return {
    ...realtime,

    emit(memberIds, event, payload) {
      realtime.emit(memberIds, event, payload);
      if (PUSH_TRIGGERS[event]) pushEverywhere(memberIds, event, payload);
    },

    disconnectSession(sessionId) {
      realtime.disconnectSession(sessionId);
      channels.in(sessionId).disconnectSockets(true);
    },
  };
}
