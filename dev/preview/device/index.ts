import { noop } from 'es-toolkit';

import { shareService } from '@shared/device/foregroundService';
import type { Device } from '@shared/device/types';
import { createPushChannel } from '@shared/services/pushChannel';

import { TEST_LOGINS } from '../../../backend/dev/testLogins';
import { version } from '../../../package.json';
import { createBackground } from './background';
import { calling, createCallAudio } from './calling';
import { DatePicker, TimePicker } from './DatePicker';
import { files } from './files';
import { onIncomingLink } from './incomingLinks';
import { locator } from './locator';
import { createShade } from './notifications';
import { pickers } from './pickers';
import { PinMap } from './PinMap';
import { recorder } from './recorder';
import { createShares } from './shares';
import { shrinker } from './shrinker';
import { watchLifecycle, watchNetwork } from './status';
import { historyStorage, secureStoreAt, storage } from './storage';
import { Video } from './Video';
import { WebView } from './WebView';

async function open(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

/** A browser tab standing in for a phone. */
export function createBrowserDevice(): Device {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  return {
    network: watchNetwork(),
    lifecycle: watchLifecycle(),
    locale: {
      language: () => (navigator.language.startsWith('hi') ? 'hi' : 'en'),
      uses24HourClock: () => !hour12,
    },
    info: { name: 'Browser preview', appVersion: version },
    clipboard: { copy: text => void navigator.clipboard.writeText(text) },
    splash: { hide: noop },
    screenLock: { isSet: async () => true, confirmOwner: async title => confirm(title) },
    haptics: { tick: () => undefined },
    pickers,
    files,
    shrinker,
    recorder,
    Video,
    secureStore: secureStoreAt('keychain'),
    farewellStore: secureStoreAt('keychain-farewell'),
    storage,
    historyStorage,
    permissions: { request: async () => true, openSettings: async () => undefined },
    contacts: {
      readPhoneNumbers: async () => Object.values(TEST_LOGINS).map(login => login.identifier),
    },
    calling,
    callAudio: createCallAudio(),
    foregroundService: shareService({ run: async () => undefined, stop: async () => undefined }),
    background: createBackground(),
    notifications: createShade(),
    push: createPushChannel(),
    links: {
      open,
      openApp: app => open(app.url),
      shareText: text => navigator.clipboard.writeText(text),
      onIncoming: onIncomingLink,
    },
    shares: createShares(),
    locator,
    PinMap,
    DatePicker,
    TimePicker,
    WebView,
  };
}
