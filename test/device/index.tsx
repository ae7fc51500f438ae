import { TextInput } from 'react-native';
import { createStore } from 'zustand';

import { callStandIns } from './calling';
import { aLocator, PinMap } from './location';
import { mediaStandIns } from './media';
import { notificationStandIns } from './notifications';
import { aRecorder } from './recorder';
import { inMemoryKeychain, inMemoryStorage } from './storage';
import { aWebView } from './webView';

/** A phone that lives in memory. Reuse one across renders to restart the app on it. */
export function aDevice() {
  return {
    network: createStore(() => ({ isOnline: true, kind: 'wifi' })),
    lifecycle: createStore(() => ({ isInFront: true })),
    locale: { language: () => 'en', uses24HourClock: () => false },
    info: { name: 'Google Pixel 8', appVersion: '1.0 (1)' },
    clipboard: { copy: jest.fn() },
    splash: { hide: jest.fn() },
    screenLock: { isSet: jest.fn(async () => true), confirmOwner: jest.fn(async () => true) },
    haptics: { tick: jest.fn() },
    ...mediaStandIns(),
    recorder: aRecorder(),
    ...callStandIns(),
    ...notificationStandIns(),
    background: null,
    secureStore: inMemoryKeychain(),
    farewellStore: inMemoryKeychain(),
    storage: inMemoryStorage(),
    historyStorage: inMemoryStorage(),
    permissions: { request: jest.fn(async () => true), openSettings: jest.fn(async () => {}) },
    contacts: { readPhoneNumbers: jest.fn(async () => []) },
    links: {
      open: jest.fn(async () => {}),
      openApp: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      onIncoming: jest.fn(() => () => {}),
    },
    shares: { take: jest.fn(async () => null) },
    locator: aLocator(),
    PinMap,
    DatePicker: ({ onPick }) => <TextInput aria-label="Date picker" onChangeText={onPick} />,
    TimePicker: ({ onPick }) => (
      <TextInput
        aria-label="Time picker"
        onChangeText={time => onPick(new Date(`2020-01-01T${time}`))}
      />
    ),
    WebView: aWebView(),
  };
}
