import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStore } from '@shared/device/types';

/** One entry in the keychain, which `service` names. */
export function createSecureStore(service: string): SecureStore {
  return {
    async readToken() {
      const entry = await getGenericPassword({ service });

      return entry ? entry.password : null;
    },

    async saveToken(token) {
      // Readable while the phone is locked, and never copied to another phone by a backup.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

      await setGenericPassword('session', token, { service, accessible });
    },

    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
