import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { ME } from '../../db/policies';
import { Refusal } from '../../errors';
import { conversations, members } from '../conversations/conversations.tables';

/**
 * A block or a deleted account closes a direct chat. Its twin is in the SQL function
 * `send_message`, which refuses new messages there.
 */
export function isOpenChat(conversationId: Column): SQL {
  return sql`exists (
    select from ${members} other join ${conversations} chat on chat.id = other.conversation_id
    where chat.id = ${conversationId}
      and (chat.kind = 'group' or (other.profile_id <> ${ME} and not is_blocked_with(other.profile_id))))`;
}

/** A closed chat also takes no edit, reaction, answer, paid mark or change of pins. */
export async function assertChatIsOpen(me: Actor, conversationId: string): Promise<void> {
  const isClosed = and(eq(conversations.id, conversationId), not(isOpenChat(conversations.id)));

  if ((await me.db.$count(conversations, isClosed)) > 0) throw new Refusal('member_unavailable');
}
