import { noop } from 'es-toolkit';

import type { Background } from '@shared/device/background';

/** An Android phone on which a visit to a setting flips it. */
export function createBackground(): Background {
  const access = {
    hasChannelsOn: true,
    mayRingFullScreen: true,
    isBatteryOptimised: false,
    hasAutostartList: true,
  };

  return {
    setWaking: noop,
    onWake: noop,
    readAccess: async () => access,

    async openSetting(setting) {
      if (setting === 'notifications') access.hasChannelsOn = !access.hasChannelsOn;
      if (setting === 'fullScreen') access.mayRingFullScreen = !access.mayRingFullScreen;
      if (setting === 'battery') access.isBatteryOptimised = !access.isBatteryOptimised;

      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
