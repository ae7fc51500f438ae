import { sql, type Column, type SQL } from 'drizzle-orm';

import { ME } from '../../db/policies';
import { conversations, members } from '../conversations/conversations.tables';

/** A direct chat takes no message, payment or answer after a block or a deleted account. */
export function isOpenChat(conversationId: Column): SQL {
  return sql`exists (
    select from ${members} other join ${conversations} chat on chat.id = other.conversation_id
    where chat.id = ${conversationId}
      and (chat.kind = 'group' or (other.profile_id <> ${ME} and not is_blocked_with(other.profile_id))))`;
}
