import { uniq, upperFirst } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  getBrand,
  getBuildNumber,
  getBundleId,
  getModel,
  getVersion,
} from 'react-native-device-info';

import type { DeviceInfo } from '@shared/device/info';

export const info: DeviceInfo = {
  // Not `getDeviceName`, which is only "iPhone" since iOS 16. Some models repeat their brand.
  name: uniq([upperFirst(getBrand()), ...getModel().split(' ')]).join(' '),
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  storeUrl: Platform.select({
    android: `https://play.google.com/store/apps/details?id=${getBundleId()}`,
  }),
};
