import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Device } from '@shared/device/types';
import { createPushChannel } from '@shared/services/pushChannel';

import { background } from './background';
import { createCallAudio } from './callAudio';
import { calling } from './calling';
import { contacts } from './contacts';
import { DatePicker, TimePicker } from './DatePicker';
import { files } from './files';
import { createForegroundService } from './foregroundService';
import { haptics } from './haptics';
import { info } from './info';
import { watchLifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { createLocator } from './locator';
import { watchNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { PinMap } from './PinMap';
import { recorder } from './recorder';
import { screenLock } from './screenLock';
import { createSecureStore } from './secureStore';
import { shares } from './shares';
import { shrinker } from './shrinker';
import { Video } from './Video';
import { WebView } from './WebView';

export function createNativeDevice(): Device {
  return {
    network: watchNetwork(),
    lifecycle: watchLifecycle(),
    locale,
    info,
    clipboard: { copy: text => Clipboard.setString(text) },
    splash: { hide: () => void BootSplash.hide({ fade: true }) },
    screenLock,
    haptics,
    pickers,
    files,
    shrinker,
    recorder,
    Video,
    secureStore: createSecureStore('app.tapri.session'),
    farewellStore: createSecureStore('app.tapri.farewell'),
    storage: createAsyncStorage('tapri'),
    historyStorage: createAsyncStorage('tapri-history'),
    permissions,
    contacts,
    links,
    shares,
    calling,
    callAudio: createCallAudio(),
    foregroundService: createForegroundService(),
    notifications,
    push: createPushChannel(),
    background: Platform.OS === 'android' ? background : null,
    locator: createLocator(),
    PinMap,
    DatePicker,
    TimePicker,
    WebView,
  };
}
