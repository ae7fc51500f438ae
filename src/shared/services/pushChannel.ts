import { PUSH_CHANNEL, pushSchema } from '@tapri/contract';
import { io } from 'socket.io-client';
import { v4 as randomUuid } from 'uuid';

import type { Push } from '../device/notifications';
import type { Device } from '../device/types';
import { backgroundApi } from './backgroundApi';
import { serverAt } from './server';

interface Options extends Pick<Device, 'network' | 'secureStore' | 'info'> {
  serverUrl: string;
  platform: string;
}

/** Push over a connection to our own server. It outlives the screens, but not the process. */
export function createPushChannel({ serverUrl, platform, network, ...device }: Options): Push {
  const channel = io(serverUrl + PUSH_CHANNEL, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let registration: Promise<string> | null = null;

  async function register(): Promise<string> {
    const token = randomUuid();
    const api = await backgroundApi(serverAt(serverUrl), device);

    await api.put('/device-token', { token, platform });
    return token;
  }

  network.subscribe(({ isOnline, kind }, before) => {
    const hasChanged = isOnline !== before.isOnline || kind !== before.kind;

    if (hasChanged && channel.active) channel.disconnect().connect();
  });

  return {
    async registerToken() {
      const attempt = (registration ??= register());
      const token = await attempt.catch((error: unknown) => {
        if (registration === attempt) registration = null;
        throw error;
      });

      // The member may have signed out meanwhile.
      if (registration !== attempt || channel.active) return;

      channel.auth = { token };
      channel.connect();
    },

    onIncoming(handler) {
      function listener(payload: unknown): void {
        const push = pushSchema.safeParse(payload);
        if (push.success) handler(push.data);
      }

      channel.on('push', listener);
      return () => channel.off('push', listener);
    },

    unregister() {
      registration = null;
      channel.disconnect();
    },
  };
}
