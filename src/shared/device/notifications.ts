import type { PushPayload } from '@tapri/contract';

export interface Push {
  /** Has the signed-in member's pushes sent to this install. Safe to call again. */
  registerToken(): Promise<void>;
  onIncoming(handler: (push: PushPayload) => void): () => void;
  unregister(): void;
}

/** Each kind of notification, and how it gets attention. On Android each has its own channel. */
export const NOTICE_KINDS = {
  chat: 'banner',
  ring: 'ring',
  missed_call: 'silent',
  friend_request: 'sound',
  activity: 'sound',
  plan_reminder: 'banner',
  vitals_reminder: 'sound',
} as const;

export type NoticeKind = keyof typeof NOTICE_KINDS;

/** What a notification is about: a chat, a call or a person. A subject has one at most. */
export interface NoticeSubject {
  kind: NoticeKind;
  id: string;
}

export interface Notice extends NoticeSubject {
  title: string;
  body: string;
  /** Replaces the notification that is showing without a sound. */
  isQuiet?: boolean;
  thread?: { isGroup: boolean; lines: { sender: string; text: string; sentAt: number }[] };
  ring?: { durationMs: number; labels: Record<'accept' | 'decline', string> };
}

export interface NoticePress extends NoticeSubject {
  action: 'open' | 'accept' | 'decline';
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
  schedule(key: string, notice: Notice, at: number): Promise<void>;
  /** The keys of those that are still to come. */
  listScheduled(): Promise<string[]>;
  unschedule(key: string): Promise<void>;
  /** Removes all that are showing or scheduled. */
  clear(): Promise<void>;
  /** Set once, at launch. It also gets the press that started the app. */
  onPress(handler: (press: NoticePress) => Promise<void>): void;
}
