import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

import type { ForegroundService, ServiceUse } from '@shared/device/foregroundService';

import { ANDROID_LOOK } from './notificationLayout';

const {
  FOREGROUND_SERVICE_TYPE_CAMERA: CAMERA,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: REMOTE_MESSAGING,
} = AndroidForegroundServiceType;

// Android 14 throws for a type whose permission is not granted, so only those in use are named.
const TYPES = { audio: [MICROPHONE], video: [MICROPHONE, CAMERA], messages: [REMOTE_MESSAGING] };

/** Notifee has one service, which calls and "Stay connected" share. */
export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') return { isAvailable: false, hold: () => noop };

  const holds = new Set<{ use: ServiceUse; title: string }>();
  let updates = Promise.resolve();

  // The task never ends by itself, and while it runs, so do JavaScript's timers.
  notifee.registerForegroundService(() => new Promise(noop));

  async function applyHolds(): Promise<void> {
    const newest = [...holds].at(-1);
    if (!newest) return notifee.stopForegroundService();

    await notifee.displayNotification({
      id: 'service',
      title: newest.title,
      android: {
        ...ANDROID_LOOK,
        channelId: 'service',
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [...holds].flatMap(({ use }) => TYPES[use]),
      },
    });
  }

  function update(): void {
    updates = updates.then(applyHolds, applyHolds);
  }

  return {
    isAvailable: true,

    hold(use, title) {
      const hold = { use, title };
      holds.add(hold);
      update();

      return () => {
        if (holds.delete(hold)) update();
      };
    },
  };
}
