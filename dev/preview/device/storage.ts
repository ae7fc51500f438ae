import { clear, createStore, del, get, keys, set, type UseStore } from 'idb-keyval';

import type { KeyValueStore, SecureStore } from '@shared/device/types';

const appKeys = (): string[] =>
  Object.keys(sessionStorage).filter(key => !key.startsWith('keychain'));

// sessionStorage belongs to one tab, which makes each tab a phone of its own.
export const storage: KeyValueStore = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => appKeys(),
  clear: async () => appKeys().forEach(key => sessionStorage.removeItem(key)),
};

/** An IndexedDB store of this tab's own, for what outgrows sessionStorage. */
export function roomyStoreNamed(name: string): UseStore {
  // A tab's name outlasts a reload, as its sessionStorage does.
  window.parent.name ||= crypto.randomUUID();

  return createStore(`${name}-${window.parent.name}`, name);
}

const history = roomyStoreNamed('history');

export const historyStorage: KeyValueStore = {
  getItem: async key => (await get<string>(key, history)) ?? null,
  setItem: (key, value) => set(key, value, history),
  removeItem: key => del(key, history),
  getAllKeys: () => keys<string>(history),
  clear: () => clear(history),
};

export function secureStoreAt(key: `keychain${string}`): SecureStore {
  return {
    readToken: () => storage.getItem(key),
    saveToken: token => storage.setItem(key, token),
    clear: () => storage.removeItem(key),
  };
}
