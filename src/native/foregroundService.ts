import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

import { shareService, type ForegroundService } from '@shared/device/foregroundService';

import { ANDROID_LOOK } from './notificationLayout';

// Android 14 throws for a type whose permission is not granted, so only those in use are named.
// Remote messaging may start at boot and has no time limit, unlike data sync.
const TYPES = {
  audio: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  video: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  uploads: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
  messages: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
};

export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android')
    return { hold: () => noop, isRunning: () => Promise.resolve(false) };

  // JavaScript's timers run in the background for as long as this task does.
  let task: Promise<void> | null = null;
  let endTask = noop;
  notifee.registerForegroundService(() => task ?? Promise.resolve());

  return shareService({
    async run(uses, title) {
      task ??= new Promise(resolve => (endTask = resolve));

      await notifee.displayNotification({
        id: 'service',
        title,
        android: {
          ...ANDROID_LOOK,
          channelId: 'service',
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: uses.map(use => TYPES[use]),
        },
      });
    },

    stop() {
      endTask();
      task = null;
      return notifee.stopForegroundService();
    },
  });
}
