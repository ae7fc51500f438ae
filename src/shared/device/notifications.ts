import type { PushPayload, PushWish } from '@tapri/contract';

import type { Socket } from '../services/socket';

export interface Push {
  /** Has pushes sent to the session whose token opened the socket. Safe to call again. */
  registerToken(socket: Socket, wish: PushWish): Promise<void>;
  onIncoming(handler: (push: PushPayload) => void): () => void;
}

/** Each kind of notification, and how it gets attention. On Android each has its own channel. */
export const NOTICE_KINDS = {
  chat: 'banner',
  ring: 'ring',
  missed_call: 'silent',
  friend_request: 'sound',
  activity: 'sound',
  group_added: 'sound',
  test: 'banner',
  plan_reminder: 'banner',
  vitals_reminder: 'sound',
} as const;

export type NoticeKind = keyof typeof NOTICE_KINDS;

/** The kinds that the phone schedules. */
export const REMINDER_KINDS = ['plan_reminder', 'vitals_reminder'] satisfies NoticeKind[];

export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** What a notification is about: a chat, a call or a person. A subject has one at most. */
export interface NoticeSubject {
  kind: NoticeKind;
  id: string;
}

export const NOTICE_ACTIONS = ['open', 'accept', 'decline', 'reply', 'markRead'] as const;

export type NoticeAction = (typeof NOTICE_ACTIONS)[number];

export interface Notice extends NoticeSubject {
  title: string;
  body: string;
  /** Replaces the notification that is showing without a sound. */
  isQuiet?: boolean;
  thread?: { isGroup: boolean; lines: { sender: string; text: string; sentAt: number }[] };
  /** The newest message that it shows, which a press hands back. */
  messageId?: string;
  ring?: { durationMs: number };
  buttons?: { action: NoticeAction; label: string }[];
}

export interface NoticePress extends NoticeSubject {
  action: NoticeAction;
  messageId?: string;
  /** What was typed as a reply. */
  text?: string;
}

export interface Notifications {
  /** The names under which the system's settings list the channels. */
  createChannels(names: Record<NoticeKind | 'service', string>): Promise<void>;
  requestPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  listShown(): Promise<NoticeSubject[]>;
  dismiss(subject: NoticeSubject): Promise<void>;
  /** Shows a notice at a time, also with the app closed. It replaces any under the same key. */
  schedule(key: string, notice: Notice & { kind: ReminderKind }, at: number): Promise<void>;
  /** The keys of those that are still to come. */
  listScheduled(): Promise<string[]>;
  unschedule(key: string): Promise<void>;
  /** Removes all that are showing or scheduled. */
  clear(): Promise<void>;
  /** Set once, at launch. It also gets the press that started the app. */
  onPress(handler: (press: NoticePress) => Promise<void>): void;
}
