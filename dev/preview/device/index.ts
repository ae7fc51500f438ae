import type { Device } from '@shared/device/types';

import { TEST_LOGINS } from '../../../backend/dev/testLogins';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { onIncomingLink } from './incomingLinks';
import { locator } from './locator';
import { pickers } from './pickers';
import { PinMap } from './PinMap';
import { recorder } from './recorder';
import { watchLifecycle, watchNetwork } from './status';
import { secureStore, storage } from './storage';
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
    locale: { uses24HourClock: () => !hour12 },
    clipboard: { copy: text => void navigator.clipboard.writeText(text) },
    haptics: { tick: () => undefined },
    pickers,
    files,
    recorder,
    Video,
    secureStore,
    storage,
    permissions: { request: async () => true, openSettings: async () => undefined },
    contacts: {
      readPhoneNumbers: async () => Object.values(TEST_LOGINS).map(login => login.identifier),
    },
    links: {
      open,
      openApp: app => open(app.url),
      shareText: text => navigator.clipboard.writeText(text),
      onIncoming: onIncomingLink,
    },
    locator,
    PinMap,
    DatePicker,
    WebView,
  };
}
