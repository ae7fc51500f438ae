import { createStore } from 'zustand';

import { createMessageEngine } from '@features/messages/engine/messageEngine';
import { messagesIn } from '@features/messages/store/pages';
import { createPostEngine } from '@features/posts/engine/postEngine';
import { ApiError } from '@shared/services/apiError';
import { serverAt } from '@shared/services/server';

import { inMemoryKeychain, inMemoryStorage } from '../device/storage';
import { aSession } from '../session';

/** As much of a device as the engines need. */
export function aBareDevice() {
  return {
    storage: inMemoryStorage(),
    historyStorage: inMemoryStorage(),
    secureStore: inMemoryKeychain(),
    farewellStore: inMemoryKeychain(),
    info: { appVersion: '1.0' },
    files: { forgetDownloads: async () => {}, discardAllKept: async () => {} },
    network: createStore(() => ({ isOnline: true })),
    lifecycle: createStore(() => ({ isInFront: true })),
  };
}

/** Resolves once the outbox is empty. */
export function untilSent({ outbox }) {
  return new Promise(resolve => {
    function check({ entries }) {
      if (entries.length === 0) resolve(unsubscribe());
    }

    const unsubscribe = outbox.store.subscribe(check);
    check(outbox.store.getState());
  });
}

/** The real socket, except that it can be told to lose its next acknowledgement or event. */
function withFaults(socket, faults) {
  return {
    ...socket,
    async request(event, input) {
      const result = await socket.request(event, input);
      if (!faults.delete('acknowledgement')) return result;

      if (socket.isConnected()) socket.reconnect();
      throw new ApiError('offline');
    },
    on: (event, listener) => socket.on(event, payload => faults.delete(event) || listener(payload)),
  };
}

/** A store whose next write of a kind of key, such as `page`, can be told to fail. */
function aFaultyStorage(faults) {
  const storage = inMemoryStorage();

  return {
    ...storage,
    async setItem(key, value) {
      if (faults.delete(key.split(':')[0])) throw new Error('The disk is full.');
      await storage.setItem(key, value);
    },
  };
}

/** A member's phone: the real session and engines, talking to a real server. */
export async function aPhone(url: string, member) {
  const faults = new Set();
  const device = {
    ...aBareDevice(),
    storage: aFaultyStorage(faults),
    historyStorage: aFaultyStorage(faults),
  };
  const server = {
    url,
    createSocket: credentials => withFaults(serverAt(url).createSocket(credentials), faults),
  };

  const phone = {
    member,
    faults,
    /** Every message typed on this phone, in order. */
    typed: [],
    /** The words of each post that was made here and not cancelled, by its client id. */
    posted: new Map(),
    /** The scrolls and jumps that nothing has waited for. */
    pending: [],
    state: () => phone.engine.store.getState(),
    heldIn: chatId => messagesIn(phone.state().histories[chatId]?.pages ?? []),
    openChat(chatId) {
      phone.closeChat?.();
      phone.closeChat = phone.engine.history.open(chatId);
    },
    async launch() {
      const engines = [createMessageEngine, createPostEngine];

      phone.session = await aSession({ device, server }, engines, member);
      phone.engine = phone.session.engineOf(createMessageEngine);
      phone.closeChat = null;
      phone.session.api.interceptors.response.use(response =>
        faults.delete(response.config.url) ? Promise.reject(new ApiError('offline')) : response,
      );
    },
    kill: () => phone.session.close(),
  };

  await phone.launch();
  await phone.engine.catchUp.run();
  return phone;
}
