import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission as NativePermission,
} from 'react-native-permissions';

import type { Permission, Permissions } from '@shared/device/types';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_10 = 29;

const NATIVE_PERMISSIONS: Record<Permission, { android: NativePermission; ios: NativePermission }> =
  {
    camera: { android: ANDROID.CAMERA, ios: IOS.CAMERA },
    microphone: { android: ANDROID.RECORD_AUDIO, ios: IOS.MICROPHONE },
    contacts: { android: ANDROID.READ_CONTACTS, ios: IOS.CONTACTS },
    gallery: { android: ANDROID.WRITE_EXTERNAL_STORAGE, ios: IOS.PHOTO_LIBRARY_ADD_ONLY },
  };

export const permissions: Permissions = {
  async request(permission) {
    // From Android 10 on, any app may add to the gallery.
    if (permission === 'gallery' && Platform.OS === 'android' && Platform.Version >= ANDROID_10)
      return true;

    const { android, ios } = NATIVE_PERMISSIONS[permission];
    const result = await request(Platform.OS === 'ios' ? ios : android);

    return result === RESULTS.GRANTED || result === RESULTS.LIMITED;
  },

  openSettings: () => openSettings('application'),
};
