import { MAX_UNREAD_COUNT, type Conversation } from '@tapri/contract';
import { and, desc, eq, gt, isNull, ne, not, sql, type SQL } from 'drizzle-orm';

import { toIsoTime } from '../../db/columns';
import type { Queries } from '../../db/database';
import { ME } from '../../db/policies';
import { members } from '../conversations/conversations.tables';
import { mentionsMember } from './mentions.service';
import { isNotHidden, isWithheld } from './messages.service';
import { messages } from './messages.tables';

const MAX_UNREAD_MENTIONS = 50;

// Under a policy PostgreSQL puts a `case` into an index condition, but not a `coalesce`.
const readUpTo = sql`case when ${members.last_read_at} is null then '-infinity' else ${members.last_read_at} end`;

/** Relates `messages` to the member's own rows of `members`. */
export const isUnread = and(
  eq(messages.conversation_id, members.conversation_id),
  gt(messages.sent_at, readUpTo),
  ne(messages.sender_id, ME),
  isNull(messages.notice),
  not(messages.deleted_for_all),
  not(isWithheld),
  isNotHidden,
);

/** A column for a query over the member's own rows of `members`. */
export function unreadCount(db: Queries): SQL<number> {
  const unread = db
    .select({ sent_at: messages.sent_at })
    .from(messages)
    .where(isUnread)
    .orderBy(desc(messages.sent_at))
    .limit(MAX_UNREAD_COUNT);

  return sql`(select count(*)::integer from ${unread} unread)`;
}

/** Another such column. It is null where there are none. */
export function unreadMentions(db: Queries): SQL<Conversation['unread_mentions'] | null> {
  const unread = db
    .select({ id: messages.id, sent_at: messages.sent_at })
    .from(messages)
    .where(and(isUnread, mentionsMember(ME)))
    .orderBy(messages.sent_at)
    .limit(MAX_UNREAD_MENTIONS);

  return sql`(select json_agg(unread) from ${unread} unread)`.mapWith(
    (found: { id: string; sent_at: string }[]) =>
      found.map(({ id, sent_at }) => ({ id, sent_at: toIsoTime(sent_at) })),
  );
}

/** Another such column. */
export function lastMessageId(db: Queries): SQL<string | null> {
  const newest = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversation_id, members.conversation_id), isNotHidden))
    .orderBy(desc(messages.sent_at))
    .limit(1);

  return sql`${newest}`;
}
