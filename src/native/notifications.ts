import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type IOSNotificationCategory,
} from '@notifee/react-native';
import { without } from 'es-toolkit';
import { Platform } from 'react-native';
import * as z from 'zod';

import {
  NOTICE_ACTIONS,
  NOTICE_KINDS,
  REMINDER_KINDS,
  type NoticeKind,
  type Notifications,
} from '@shared/device/notifications';

import { androidModules } from './androidModules';
import {
  ALERTS,
  channelIdOf,
  notificationIdOf,
  toCategory,
  toNotification,
} from './notificationLayout';

const KINDS = Object.keys(NOTICE_KINDS) as NoticeKind[];

const subjectSchema = z.object({
  kind: z.enum(KINDS),
  id: z.string(),
  messageId: z.string().optional(),
});
const actionSchema = z.enum(NOTICE_ACTIONS).catch('open');

const categories = new Map<NoticeKind, IOSNotificationCategory>();

export const notifications: Notifications = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;

    // Notifee gives every channel the notification volume.
    androidModules.Background.createRingChannel(channelIdOf('ring'), names.ring);
    await notifee.createChannels([
      ...without(KINDS, 'ring').map(id => ({ id, name: names[id], ...ALERTS[NOTICE_KINDS[id]] })),
      { id: 'service', name: names.service, importance: AndroidImportance.LOW, badge: false },
    ]);
    // See `channelIdOf`.
    await notifee.deleteChannel('ring');
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();

    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  },

  async show(notice) {
    if (notice.buttons && Platform.OS === 'ios') {
      // Setting categories replaces them all.
      categories.set(notice.kind, toCategory(notice));
      await notifee.setNotificationCategories([...categories.values()]);
    }

    await notifee.displayNotification(toNotification(notice));
  },

  async listShown() {
    const displayed = await notifee.getDisplayedNotifications();

    return displayed.flatMap(
      ({ notification }) => subjectSchema.safeParse(notification.data).data ?? [],
    );
  },

  async dismiss(subject) {
    await notifee.cancelNotification(notificationIdOf(subject));
    if (!REMINDER_KINDS.some(kind => kind === subject.kind)) return;

    // A reminder shows under the key that it was scheduled with.
    for (const { notification } of await notifee.getDisplayedNotifications()) {
      const { id, data } = notification;

      if (id && data?.kind === subject.kind && data.id === subject.id)
        await notifee.cancelDisplayedNotification(id);
    }
  },

  async schedule(key, notice, at) {
    await notifee.createTriggerNotification(
      { ...toNotification(notice), id: key },
      // An exact alarm needs a permission that is meant for alarm clocks and calendars.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  listScheduled: () => notifee.getTriggerNotificationIds(),
  unschedule: key => notifee.cancelTriggerNotification(key),
  clear: () => notifee.cancelAllNotifications(),

  onPress(handler) {
    async function report({ notification, pressAction, input }: EventDetail): Promise<void> {
      const subject = subjectSchema.safeParse(notification?.data).data;

      if (subject)
        await handler({ ...subject, action: actionSchema.parse(pressAction?.id), text: input });
    }

    async function onEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await report(detail);
    }

    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(event => void onEvent(event));
    // This press may come as an event too, and a reply must not be sent twice.
    void notifee
      .getInitialNotification()
      .then(initial => initial && report({ ...initial, input: undefined }));
  },
};
