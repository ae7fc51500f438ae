import { EventEmitter } from 'node:events';

import { ApiError } from '@shared/services/apiError';

/** A socket that answers from `handlers`, and that a test can drop and bring back. */
export function inMemorySocket(link: { isUp: boolean }) {
  const events = new EventEmitter().setMaxListeners(0);
  const handlers = {};
  const sent = [];
  let isConnected = false;

  function listen(event, listener) {
    events.on(event, listener);
    return () => events.off(event, listener);
  }

  function close() {
    if (!isConnected) return;

    isConnected = false;
    events.emit('disconnect');
  }

  return {
    isConnected: () => isConnected,
    reconnect() {
      close();
      isConnected = link.isUp;
      if (isConnected) events.emit('connect');
    },
    close,
    async request(event, input) {
      if (!isConnected) throw new ApiError('offline');

      sent.push({ event, input });
      return JSON.parse(JSON.stringify((await handlers[event]?.(input)) ?? {}));
    },
    notify: (event, input) => isConnected && sent.push({ event, input }),
    on: listen,
    onConnect: listener => listen('connect', listener),
    onDisconnect: listener => listen('disconnect', listener),
    afterConnect: listener => listen('connect', listener),

    handlers,
    /** What the app has sent under one event name. */
    sent: name => sent.filter(({ event }) => event === name).map(({ input }) => input),
    /** Sends the app an event. It is lost if the app is not connected. */
    push: (event, payload) => void (isConnected && events.emit(event, payload)),
  };
}
