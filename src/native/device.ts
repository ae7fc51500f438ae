import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { uses24HourClock } from 'react-native-localize';

import type { Device } from '@shared/device/types';

import { contacts } from './contacts';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { watchLifecycle } from './lifecycle';
import { links } from './links';
import { createLocator } from './locator';
import { watchNetwork } from './network';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { PinMap } from './PinMap';
import { recorder } from './recorder';
import { secureStore } from './secureStore';
import { Video } from './Video';
import { WebView } from './WebView';

export function createNativeDevice(serverUrl: string): Device {
  return {
    network: watchNetwork(serverUrl),
    lifecycle: watchLifecycle(),
    locale: { uses24HourClock },
    clipboard: { copy: text => Clipboard.setString(text) },
    haptics,
    pickers,
    files,
    recorder,
    Video,
    secureStore,
    storage: createAsyncStorage('tapri'),
    permissions,
    contacts,
    links,
    locator: createLocator(),
    PinMap,
    DatePicker,
    WebView,
  };
}
