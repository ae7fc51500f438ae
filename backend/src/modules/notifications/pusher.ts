import type { EventPayload, ServerEvent } from '@tapri/contract';
import { limitAsync, noop, without } from 'es-toolkit';

import { actAs } from '../../actor';
import { describeError } from '../../config/logger';
import type { ServerOptions } from '../../context';
import type { CallerSocket } from '../../socket/admission';
import type { Realtime } from '../../socket/realtime';
import { about, PUSH_TRIGGERS, pushesSince, type Pushes, type PushQuery } from './pushes.service';

// Fewer than the pool has, so that requests always find room.
const QUERIES_AT_ONCE = 3;

/** The app makes its own notifications from these, as they arrive on its socket. */
const LIVE_CHAT_EVENTS: ServerEvent[] = ['message.new', 'message.updated', 'receipt'];

/** The events about which each kind of listener needs no push. */
const UNNEEDED = {
  channel: [],
  appBehind: LIVE_CHAT_EVENTS,
  appInFront: [...LIVE_CHAT_EVENTS, 'conversation.changed'],
} satisfies Record<string, ServerEvent[]>;

interface Listener {
  socket: CallerSocket;
  unneeded: ServerEvent[];
  /** The subjects of the queries that are queued and have not begun. */
  waiting: Set<string | undefined>;
  /** Settles once all that is queued has been sent. */
  sent: Promise<unknown>;
}

export interface Pusher {
  /** Sends pushes to a socket from now on, and first those that it has missed `since`. */
  listen(socket: CallerSocket, kind: keyof typeof UNNEEDED, since?: string): void;
  /** Turns an event into pushes. A recipient who is not listening costs one map lookup. */
  push: Realtime['emit'];
}

export function createPusher(options: ServerOptions): Pusher {
  const { logger, cluster } = options;
  const listenersOf = new Map<string, Listener[]>();

  const ask = limitAsync(async ({ socket, waiting }: Listener, query: PushQuery) => {
    waiting.delete(query.subject);

    return socket.connected ? actAs(socket.data.account_id, options, { emit: noop })(query) : [];
  }, QUERIES_AT_ONCE);

  /** One at a time, so that a notification's removal never overtakes it. */
  function send(listener: Listener, pushes: Pushes): void {
    if (!Array.isArray(pushes) && pushes.subject) {
      if (listener.waiting.has(pushes.subject)) return;
      listener.waiting.add(pushes.subject);
    }

    listener.sent = listener.sent
      .then(() => (Array.isArray(pushes) ? pushes : ask(listener, pushes)))
      .then(ready => ready.forEach(push => listener.socket.emit('push', push)))
      .catch((error: unknown) => logger.error('push failed', describeError(error)));
  }

  function listenerOn(socket: CallerSocket): Listener {
    const memberId = socket.data.account_id;
    const all = (): Listener[] => listenersOf.get(memberId) ?? [];
    const known = all().find(listener => listener.socket === socket);
    if (known) return known;

    const added: Listener = {
      socket,
      unneeded: [],
      waiting: new Set(),
      sent: Promise.resolve(),
    };
    listenersOf.set(memberId, [...all(), added]);
    socket.on('disconnect', () => {
      listenersOf.set(memberId, without(all(), added));
      if (all().length === 0) listenersOf.delete(memberId);
    });
    return added;
  }

  function pushHere<Event extends ServerEvent>(
    memberIds: string[],
    event: Event,
    payload: EventPayload<Event>,
  ): void {
    const trigger = PUSH_TRIGGERS[event];

    for (const memberId of memberIds) {
      for (const listener of listenersOf.get(memberId) ?? []) {
        const isNeeded = !listener.unneeded.includes(event);
        if (trigger && isNeeded) send(listener, trigger(payload, memberId));
      }
    }
  }

  const pushEverywhere = cluster.everywhere('push', pushHere);

  return {
    listen(socket, kind, since) {
      if (!socket.connected) return;
      const listener = listenerOn(socket);

      listener.unneeded = UNNEEDED[kind];
      if (since)
        send(
          listener,
          about('what was missed', me => pushesSince(me, since)),
        );
    },

    push(memberIds, event, payload) {
      if (PUSH_TRIGGERS[event]) pushEverywhere(memberIds, event, payload);
    },
  };
}
