import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidAction,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';

import {
  NOTICE_KINDS,
  type Notice,
  type NoticeKind,
  type NoticeSubject,
} from '@shared/device/notifications';
import { colors } from '@shared/theme/tokens';

export const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'open', launchActivity: 'default' },
} satisfies NotificationAndroid;

const { HIGH, DEFAULT } = AndroidImportance;

/** These go on a channel, and for Android 7, which has no channels, on each notification. */
export const ALERTS = {
  ring: { importance: HIGH, sound: 'content://settings/system/ringtone' },
  banner: { importance: HIGH, sound: 'default' },
  sound: { importance: DEFAULT, sound: 'default' },
  silent: { importance: DEFAULT },
};

/** A channel's volume cannot be changed, and the `ring` that 1.0 made is at notification volume. */
export function channelIdOf(kind: NoticeKind): string {
  return kind === 'ring' ? 'incoming_call' : kind;
}

export function notificationIdOf({ kind, id }: NoticeSubject): string {
  return `${kind}:${id}`;
}

export function toNotification(notice: Notice): Notification {
  const { kind, id, messageId, isQuiet = false } = notice;

  return {
    id: notificationIdOf(notice),
    title: asPlainText(notice.title),
    body: asPlainText(notice.body),
    data: { kind, id, ...(messageId && { messageId }) },
    android: {
      ...ANDROID_LOOK,
      ...ALERTS[NOTICE_KINDS[kind]],
      channelId: channelIdOf(kind),
      actions: androidButtons(notice),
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

function androidButtons({ buttons = [] }: Notice): AndroidAction[] {
  return buttons.map(({ action, label }) => ({
    title: label,
    pressAction: { id: action, ...(action === 'accept' && { launchActivity: 'default' }) },
    ...(action === 'reply' && { input: { placeholder: label } }),
  }));
}

/** iOS takes a notification's buttons from its category. */
export function toCategory({ kind, buttons = [] }: Notice): IOSNotificationCategory {
  return {
    id: kind,
    actions: buttons.map(({ action, label }) => ({
      id: action,
      title: label,
      foreground: action === 'accept',
      destructive: action === 'decline',
      ...(action === 'reply' && { input: true, authenticationRequired: true }),
    })),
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
  };
}
