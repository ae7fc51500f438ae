import type { PushPayload } from '@tapri/contract';
import { noop } from 'es-toolkit';

import type { Push } from '../device/notifications';

/** Push over the member's own socket, so that a phone holds one connection. */
export function createPushChannel(): Push {
  const handlers = new Set<(push: PushPayload) => void>();
  let stopListening = noop;

  return {
    async registerToken(socket, wish) {
      stopListening();
      stopListening = socket.on('push', push => handlers.forEach(handler => handler(push)));

      await socket.request('push.listen', wish);
    },

    onIncoming(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
