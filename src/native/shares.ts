import { Platform } from 'react-native';

import type { Shares } from '@shared/device/shares';

import { androidModules } from './androidModules';

export const shares: Shares = {
  take: () => (Platform.OS === 'android' ? androidModules.Shares.take() : Promise.resolve(null)),
};
