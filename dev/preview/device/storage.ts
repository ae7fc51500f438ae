import type { CacheStorage, SecureStore } from '@shared/device/types';

const TOKEN_KEY = 'keychain';

// sessionStorage belongs to one tab, which makes each tab a phone of its own.
export const storage: CacheStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  clear: async () => sessionStorage.clear(),
};

export const secureStore: SecureStore = {
  readToken: () => storage.getItem(TOKEN_KEY),
  saveToken: token => storage.setItem(TOKEN_KEY, token),
  clear: () => storage.removeItem(TOKEN_KEY),
};
