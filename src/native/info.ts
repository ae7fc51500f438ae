import { uniq, upperFirst } from 'es-toolkit';
import { getBrand, getBuildNumber, getModel, getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '@shared/device/info';

export const info: DeviceInfo = {
  // Not `getDeviceName`, which is only "iPhone" since iOS 16. Some models repeat their brand.
  name: uniq([upperFirst(getBrand()), ...getModel().split(' ')]).join(' '),
  appVersion: `${getVersion()} (${getBuildNumber()})`,
};
