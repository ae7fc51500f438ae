import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import * as z from 'zod';

import { NOTICE_KINDS, type Notifications } from '@shared/device/notifications';

import { notificationIdOf, toNotification } from './notificationLayout';

const SYSTEM_RINGTONE = 'content://settings/system/ringtone';

const subjectSchema = z.object({ kind: z.enum(NOTICE_KINDS), id: z.string() });
const actionSchema = z.enum(['open', 'accept', 'decline']).catch('open');

const { HIGH, DEFAULT, LOW } = AndroidImportance;

export const notifications: Notifications = {
  createChannels: names =>
    notifee.createChannels([
      { id: 'chat', name: names.chat, importance: HIGH, sound: 'default' },
      {
        id: 'ring',
        name: names.ring,
        importance: HIGH,
        sound: SYSTEM_RINGTONE,
        vibrationPattern: [1000, 1000],
      },
      { id: 'missed_call', name: names.missed_call, importance: DEFAULT },
      { id: 'friend_request', name: names.friend_request, importance: DEFAULT, sound: 'default' },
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
