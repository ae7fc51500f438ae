import { TextInput } from 'react-native';
import { createStore } from 'zustand';

import { callStandIns } from './calling';
import { mediaStandIns } from './media';
import { notificationStandIns } from './notifications';

/** A phone that lives in memory. Reuse one across renders to restart the app on it. */
export function aDevice() {
  const saved = new Map();
  let token = null;

  return {
    network: createStore(() => ({ isOnline: true, kind: 'wifi' })),
    lifecycle: createStore(() => ({ isInFront: true })),
    locale: { uses24HourClock: () => false },
    ...mediaStandIns(),
    ...callStandIns(),
    ...notificationStandIns(),
    secureStore: {
      readToken: async () => token,
      saveToken: async value => void (token = value),
      clear: async () => void (token = null),
    },
    storage: {
      getItem: async key => saved.get(key) ?? null,
      setItem: async (key, value) => void saved.set(key, value),
      removeItem: async key => void saved.delete(key),
      getAllKeys: async () => [...saved.keys()],
      clear: async () => saved.clear(),
    },
    permissions: { request: jest.fn(async () => true), openSettings: jest.fn(async () => {}) },
    contacts: { readPhoneNumbers: jest.fn(async () => []) },
    links: { open: jest.fn(async () => {}), openApp: jest.fn(async () => {}) },
    DatePicker: ({ onPick }) => <TextInput aria-label="Date picker" onChangeText={onPick} />,
  };
}
