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

const NATIVE_PERMISSIONS: Record<Permission, { android: NativePermission; ios: NativePermission }> =
  {
    camera: { android: ANDROID.CAMERA, ios: IOS.CAMERA },
    microphone: { android: ANDROID.RECORD_AUDIO, ios: IOS.MICROPHONE },
    contacts: { android: ANDROID.READ_CONTACTS, ios: IOS.CONTACTS },
  };

export const permissions: Permissions = {
  async request(permission) {
    const { android, ios } = NATIVE_PERMISSIONS[permission];
    const result = await request(Platform.OS === 'ios' ? ios : android);

    return result === RESULTS.GRANTED || result === RESULTS.LIMITED;
  },

  openSettings: () => openSettings('application'),
};
