import { authenticateWithOptions } from '@sbaiahmed1/react-native-biometrics';
import { isPinOrFingerprintSet } from 'react-native-device-info';

import type { ScreenLock } from '@shared/device/screenLock';

// The keychain's own prompt takes no PIN or pattern before Android 11.
export const screenLock: ScreenLock = {
  isSet: () => isPinOrFingerprintSet(),
  // Android has an English subtitle unless it is given one. Cancelling rejects.
  confirmOwner: title =>
    authenticateWithOptions({ title, subtitle: '', allowDeviceCredentials: true }).then(
      result => result.success,
      () => false,
    ),
};
