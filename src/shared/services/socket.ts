import {
  CLIENT_EVENTS,
  REFRESH_AFTER_MS,
  SERVER_EVENTS,
  type ClientEvent,
  type EventInput,
  type EventPayload,
  type EventResult,
  type ServerEvent,
} from '@tapri/contract';
import { debounce, random } from 'es-toolkit';
import { io } from 'socket.io-client';

import { ApiError, reasonOf, refusalIn } from './apiError';
import type { Credentials } from './credentials';

const ACK_TIMEOUT_MS = 10_000;

// Phones that lose the server together come back over 0.5 to 4.5 seconds, and then further apart.
const BACKOFF = { reconnectionDelay: 2500, randomizationFactor: 0.8, reconnectionDelayMax: 20_000 };

export type Unsubscribe = () => void;

export interface Socket {
  isConnected(): boolean;
  /** Drops any connection and makes a new one now, without waiting for the backoff. */
  reconnect(): void;
  close(): void;
  /** Rejects with an `ApiError`: the server's refusal, or `offline` when no answer came. */
  request<Event extends ClientEvent>(
    event: Event,
    input: EventInput<Event>,
  ): Promise<EventResult<Event>>;
  /** For what matters only now, such as typing: it is dropped when there is no connection. */
  notify<Event extends ClientEvent>(event: Event, input: EventInput<Event>): void;
  on<Event extends ServerEvent>(
    event: Event,
    listener: (payload: EventPayload<Event>) => void,
  ): Unsubscribe;
  onConnect(listener: () => void): Unsubscribe;
  /** The same for what can wait. When the server was lost, each phone waits a while of its own. */
  afterConnect(listener: () => void): Unsubscribe;
  onDisconnect(listener: () => void): Unsubscribe;
}

export function createSocket(url: string, credentials: Credentials): Socket {
  const socket = io(url, {
    ...BACKOFF,
    transports: ['websocket'],
    auth: { token: credentials.token, app_version: credentials.appVersion },
    autoConnect: false,
    forceNew: true,
  });
  // Socket.IO never tries again after a refusal.
  const connectLater = debounce(
    () => socket.connect(),
    BACKOFF.reconnectionDelayMax * random(0.5, 1),
  );

  let wasLost = false;
  socket.io.on('reconnect_attempt', () => (wasLost = true));

  // The server hangs up on a session that has ended. The next handshake says whether it did.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', error => {
    if (!('data' in error)) return;
    const reason = reasonOf(refusalIn(error.data));

    if (reason === 'rate_limited') connectLater();
    else credentials.onRefused?.(reason);
  });

  function listen(event: string, listener: (payload: unknown) => void): Unsubscribe {
    socket.on(event, listener);
    return () => socket.off(event, listener);
  }

  return {
    isConnected: () => socket.connected,
    reconnect() {
      wasLost = false;
      socket.disconnect().connect();
    },
    close() {
      connectLater.cancel();
      socket.disconnect();
    },

    async request(event, input) {
      // Socket.IO would buffer the event and send it later, behind the outbox's back.
      if (!socket.connected) throw new ApiError('offline');

      const answer: unknown = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck<string>(event, input)
        .catch(() => Promise.reject(new ApiError('offline')));

      const refusal = refusalIn(answer);
      if (refusal) throw refusal;
      return CLIENT_EVENTS[event].result.parse(answer);
    },

    notify(event, input) {
      if (socket.connected) socket.emit<string>(event, input);
    },

    on: (event, listener) =>
      listen(event, payload => {
        // An event that this build cannot read is skipped; catch-up then brings what it held.
        const parsed = SERVER_EVENTS[event].safeParse(payload);
        if (parsed.success) listener(parsed.data);
      }),
    onConnect: listener => listen('connect', listener),
    onDisconnect: listener => listen('disconnect', listener),

    afterConnect(listener) {
      const later = debounce(listener, random(REFRESH_AFTER_MS.least, REFRESH_AFTER_MS.most));
      const unsubscribe = listen('connect', () => (wasLost ? later() : listener()));

      return () => {
        later.cancel();
        unsubscribe();
      };
    },
  };
}
