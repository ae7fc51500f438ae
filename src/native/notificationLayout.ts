import {
  AndroidCategory,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';

import type { Notice, NoticeSubject } from '@shared/device/notifications';
import { colors } from '@shared/theme/tokens';

export const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'open', launchActivity: 'default' },
} satisfies NotificationAndroid;

export function notificationIdOf({ kind, id }: NoticeSubject): string {
  return `${kind}:${id}`;
}

export function toNotification(notice: Notice): Notification {
  const { kind, id, isQuiet = false } = notice;

  return {
    id: notificationIdOf(notice),
    title: asPlainText(notice.title),
    body: asPlainText(notice.body),
    data: { kind, id },
    android: {
      ...ANDROID_LOOK,
      channelId: kind,
      onlyAlertOnce: isQuiet,
      showTimestamp: true,
      ...threadLayout(notice),
      ...ringLayout(notice),
    },
    ios: {
      threadId: id,
      categoryId: kind,
      foregroundPresentationOptions: { banner: !isQuiet },
      ...(isQuiet ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    },
  };
}

/** On Android, Notifee reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function threadLayout({ title, thread }: Notice): NotificationAndroid {
  if (!thread) return {};

  return {
    category: AndroidCategory.MESSAGE,
    style: {
      type: AndroidStyle.MESSAGING,
      // Android requires a name for the reader, and shows it only beside their own messages.
      person: { name: 'Tapri' },
      ...(thread.isGroup && { group: true, title: asPlainText(title) }),
      messages: thread.lines.map(({ sender, text, sentAt }) => ({
        person: { name: sender },
        text: asPlainText(text),
        timestamp: sentAt,
      })),
    },
  };
}

function ringLayout({ ring }: Notice): NotificationAndroid {
  if (!ring) return {};

  return {
    category: AndroidCategory.CALL,
    ongoing: true,
    loopSound: true,
    timeoutAfter: ring.durationMs,
    fullScreenAction: { id: 'ringer', launchActivity: 'app.tapri.RingerActivity' },
    // RingerActivity presses these two by their order.
    actions: [
      { title: ring.labels.decline, pressAction: { id: 'decline' } },
      { title: ring.labels.accept, pressAction: { id: 'accept', launchActivity: 'default' } },
    ],
  };
}
