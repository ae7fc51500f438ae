import { trigger } from 'react-native-haptic-feedback';

import type { Device } from '@shared/device/types';

export const haptics: Device['haptics'] = {
  tick: () => trigger('impactLight'),
};
