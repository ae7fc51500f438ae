import type { PushPayload } from '@tapri/contract';

export interface Push {
  /** Has the signed-in member's pushes sent to this install. Safe to call again. */
  registerToken(): Promise<void>;
  onIncoming(handler: (push: PushPayload) => void): () => void;
  unregister(): void;
}

/** On Android, each kind has a channel of its own. */
export const NOTICE_KINDS = ['chat', 'ring', 'missed_call', 'friend_request'] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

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
  /** Set once, at launch. It also gets the press that started the app. */
  onPress(handler: (press: NoticePress) => Promise<void>): void;
}
