/** A choice that stays on the phone. */
export type ChoiceKey =
  | 'autoDownload'
  | 'bulletinsRead'
  | 'language'
  | 'miniApps'
  | 'notificationsRefused'
  | 'phoneCheckRefused'
  | 'recentPlaces'
  | 'stayConnected'
  | 'traditions'
  | 'upiId'
  | 'vitalsChoices'
  | 'weatherPlace';

/** What only this phone has. A migration reshapes it, and only signing out removes it. */
type KeptKey =
  ChoiceKey | 'account' | 'format' | 'invite' | 'log' | `draft:${string}` | `outbox:${string}`;

/** A copy of the server's data. A migration may drop it, and it is then fetched again. */
type CopyKey =
  | 'clockOffset'
  | 'epoch'
  | 'health'
  | 'pushedUntil'
  | 'marksCursor'
  | `chat:${string}`
  | `query:${string}`;

export type StorageKey = KeptKey | CopyKey;

/** Copies too, in a store of their own so that launch never lists them. */
export type HistoryKey = 'counts' | `index:${string}` | `page:${string}`;
