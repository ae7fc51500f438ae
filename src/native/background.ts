import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import type { Background } from '@shared/device/background';

import { androidModules } from './androidModules';
import { channelIdOf } from './notificationLayout';

const SETTINGS = {
  notifications: () => notifee.openNotificationSettings(),
  fullScreen: () => androidModules.Background.openFullScreenSetting(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  autostart: () => notifee.openPowerManagerSettings(),
};

export const background: Background = {
  setWaking: isOn => androidModules.Background.setWaking(isOn),

  // WakeReceiver.kt starts this task.
  onWake: handler =>
    AppRegistry.registerHeadlessTask(
      'Wake',
      () => () => handler().finally(() => androidModules.Background.letSleep()),
    ),

  async readAccess() {
    const blocked = await Promise.all(
      (['chat', 'ring'] as const).map(kind => notifee.isChannelBlocked(channelIdOf(kind))),
    );

    return {
      hasChannelsOn: !blocked.includes(true),
      mayRingFullScreen: await androidModules.Background.mayRingFullScreen(),
      isBatteryOptimised: await notifee.isBatteryOptimizationEnabled(),
      hasAutostartList: Boolean((await notifee.getPowerManagerInfo()).activity),
    };
  },

  openSetting: setting => SETTINGS[setting](),
};
