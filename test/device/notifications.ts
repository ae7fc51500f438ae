/** A push channel that a test feeds, and a notification shade that it reads and presses. */
export function notificationStandIns() {
  const pushHandlers = new Set();
  const shade = new Map();
  const scheduled = new Map();
  const launchPresses = [];
  let onPress = async press => void launchPresses.push(press);

  const push = {
    isRegistered: false,
    deliver: payload => pushHandlers.forEach(handler => handler(payload)),

    registerToken: async () => void (push.isRegistered = true),
    unregister: () => void (push.isRegistered = false),
    onIncoming(handler) {
      pushHandlers.add(handler);
      return () => pushHandlers.delete(handler);
    },
  };

  const notifications = {
    shown: () => [...shade.values()],
    scheduled: () => [...scheduled.values()],
    press: (kind, id, action = 'open') => onPress({ kind, id, action }),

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
