import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import * as z from 'zod';

import { NOTICE_KINDS, type NoticeKind, type Notifications } from '@shared/device/notifications';

import { notificationIdOf, toNotification } from './notificationLayout';

const SYSTEM_RINGTONE = 'content://settings/system/ringtone';

const KINDS = Object.keys(NOTICE_KINDS) as NoticeKind[];

const subjectSchema = z.object({ kind: z.enum(KINDS), id: z.string() });
const actionSchema = z.enum(['open', 'accept', 'decline']).catch('open');

const { HIGH, DEFAULT, LOW } = AndroidImportance;

const CHANNELS = {
  ring: { importance: HIGH, sound: SYSTEM_RINGTONE, vibrationPattern: [1000, 1000] },
  banner: { importance: HIGH, sound: 'default' },
  sound: { importance: DEFAULT, sound: 'default' },
  silent: { importance: DEFAULT },
};

export const notifications: Notifications = {
  createChannels: names =>
    notifee.createChannels([
      ...KINDS.map(id => ({ id, name: names[id], ...CHANNELS[NOTICE_KINDS[id]] })),
      { id: 'service', name: names.service, importance: LOW, badge: false },
    ]),

  async requestPermission() {
    await notifee.requestPermission();
  },

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();

    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  },

  async show(notice) {
    // iOS takes a notification's buttons from its category.
    if (notice.ring) {
      const { accept, decline } = notice.ring.labels;
      const actions = [
        { id: 'accept', title: accept, foreground: true },
        { id: 'decline', title: decline, destructive: true },
      ];

      await notifee.setNotificationCategories([{ id: notice.kind, actions }]);
    }

    await notifee.displayNotification(toNotification(notice));
  },

  async listShown() {
    const displayed = await notifee.getDisplayedNotifications();

    return displayed.flatMap(
      ({ notification }) => subjectSchema.safeParse(notification.data).data ?? [],
    );
  },

  dismiss: subject => notifee.cancelNotification(notificationIdOf(subject)),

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
    async function report({ notification, pressAction }: EventDetail): Promise<void> {
      const subject = subjectSchema.safeParse(notification?.data).data;

      if (subject) await handler({ ...subject, action: actionSchema.parse(pressAction?.id) });
    }

    async function onEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await report(detail);
    }

    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(event => void onEvent(event));
    void notifee.getInitialNotification().then(initial => initial && report(initial));
  },
};
