import { MESSAGE_PAGE_SIZE, type List, type Message } from '@tapri/contract';
import { and, desc, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { conversations, members } from '../conversations/conversations.tables';
import { messages } from './messages.tables';

/** Messages as this member sees them, newest first. */
export function findMessages(
  me: Actor,
  filter: SQL | undefined,
  limit: number,
): Promise<Message[]> {
  return me.db.select().from(messages).where(filter).orderBy(desc(messages.sent_at)).limit(limit);
}

export async function pageOfHistory(
  me: Actor,
  conversationId: string,
  before?: string,
): Promise<List<Message>> {
  const filter = and(
    eq(messages.conversation_id, conversationId),
    before ? lt(messages.sent_at, before) : undefined,
  );
  const rows = await findMessages(me, filter, MESSAGE_PAGE_SIZE + 1);

  if (rows.length === 0) await assertVisible(me, conversationId);
  return pageOf(rows, MESSAGE_PAGE_SIZE, oldest => oldest.sent_at);
}

/** A column for a query over the member's own rows of `members`. */
export function unreadCount(me: Actor): SQL<number> {
  return me.db.$count(
    messages,
    and(
      eq(messages.conversation_id, members.conversation_id),
      gt(messages.sent_at, sql`coalesce(${members.last_read_at}, '-infinity')`),
      ne(messages.sender_id, me.id),
    ),
  );
}

async function assertVisible(me: Actor, conversationId: string): Promise<void> {
  const found = await me.db.$count(conversations, eq(conversations.id, conversationId));

  if (found === 0) throw new Refusal('not_found');
}
