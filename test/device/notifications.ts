import { createPushChannel } from '@shared/services/pushChannel';

/** A push channel that a test feeds, and a notification shade that it reads and presses. */
export function notificationStandIns() {
  const pushHandlers = new Set();
  const shade = new Map();
  const scheduled = new Map();
  const launchPresses = [];
  let onPress = async press => void launchPresses.push(press);

  const channel = createPushChannel();
  const push = {
    ...channel,
    deliver: payload => pushHandlers.forEach(handler => handler(payload)),

    onIncoming(handler) {
      const stopListening = channel.onIncoming(handler);
      pushHandlers.add(handler);

      return () => pushHandlers.delete(handler) && stopListening();
    },
  };

  const notifications = {
    shown: () => [...shade.values()],
    scheduled: () => [...scheduled.values()],
    press: (kind, id, action = 'open', text?) =>
      onPress({ kind, id, action, text, messageId: shade.get(kind + id)?.messageId }),

    createChannels: async () => {},
    requestPermission: async () => {},
    isAllowed: async () => true,
    show: async notice => void shade.set(notice.kind + notice.id, notice),
    listShown: async () => notifications.shown(),
    dismiss: async ({ kind, id }) => void shade.delete(kind + id),
    schedule: async (key, notice, at) => void scheduled.set(key, { ...notice, at }),
    listScheduled: async () => [...scheduled.keys()],
    unschedule: async key => void scheduled.delete(key),
    clear: async () => [shade, scheduled].forEach(notices => notices.clear()),
    onPress(handler) {
      onPress = handler;
      launchPresses.splice(0).forEach(handler);
    },
  };

  return { push, notifications };
}

/** Android's side of running while closed. `wake` is a reboot, an update or the alarm. */
export function aBackground(access = {}) {
  const background = {
    isWaking: false,
    access: {
      hasChannelsOn: true,
      mayRingFullScreen: true,
      isBatteryOptimised: false,
      hasAutostartList: false,
      ...access,
    },
    wake: async () => {},

    setWaking: isOn => void (background.isWaking = isOn),
    onWake: handler => void (background.wake = handler),
    readAccess: async () => background.access,
    openSetting: jest.fn(async () => {}),
  };

  return background;
}
