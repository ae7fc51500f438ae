/** What a restore must not undo, each with the ids or times that say it. Never a member's words. */
export interface JournalKinds {
  'account-deleted': [memberId: string];
  'session-ended': [sessionId: string];
  blocked: [memberId: string, otherId: string];
  unblocked: [memberId: string, otherId: string];
  'friendship-ended': [friendshipId: string];
  'close-friend-removed': [memberId: string, friendId: string];
  'group-left': [memberId: string, conversationId: string];
  'kept-out-of-group': [memberId: string, conversationId: string];
  'group-blocked': [memberId: string, conversationId: string];
  'group-link-revoked': [codeHash: string];
  'message-deleted': [messageId: string];
  'message-deleted-for-one': [memberId: string, messageId: string];
  'post-deleted': [postId: string];
  'comment-deleted': [commentId: string];
  'health-cleared': [memberId: string];
  'cycles-cleared': [memberId: string];
  'cycle-deleted': [cycleLogId: string];
  suspended: [actionId: string, memberId: string, identifierHash: string, endMs: string];
  'content-hidden': [actionId: string, contentType: string, contentId: string];
  'moderator-removed': [memberId: string];
  'action-undone': [actionId: string];
}

export type JournalKind = keyof JournalKinds;

export type JournalEntry = { [Kind in JournalKind]: [Kind, ...JournalKinds[Kind]] }[JournalKind];

export interface SavedEntry {
  id: string;
  created_at: string;
  parts: string[];
}

export const JOURNAL_FOLDER = 'journal/';

/** An entry is an empty file whose name says it all, so copies merge and names sort by time. */
export function toKey({ id, created_at, parts }: SavedEntry): string {
  return JOURNAL_FOLDER + [Date.parse(created_at), id, ...parts].join('_');
}

export function fromKey(key: string): SavedEntry | null {
  const [, time, id, parts] = /\/(\d{13})_([\da-f-]{36})_(.+)$/.exec(key) ?? [];
  if (!id || !parts) return null;

  return { id, created_at: new Date(Number(time)).toISOString(), parts: parts.split('_') };
}
