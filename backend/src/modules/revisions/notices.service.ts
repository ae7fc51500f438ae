import { randomUUID } from 'node:crypto';

import type { Notice } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { conversations } from '../conversations/conversations.tables';
import { messages } from '../messages/messages.tables';
import { raiseRevision } from './revisions.service';

/** Writes a line in the chat, and tells the members to catch up with it and with what it says. */
export async function postNotice(
  me: Actor,
  conversation_id: string,
  notice: Notice,
): Promise<{ sent_at: string; revision: number }> {
  const {
    revision,
    active_at: sent_at,
    memberIds,
  } = await raiseRevision(me, conversation_id, {
    active_at: sql`next_sent_at(${conversations.active_at})`,
  });

  await me.db.insert(messages).values({
    conversation_id,
    sender_id: me.id,
    client_id: randomUUID(),
    notice,
    words: '',
    sent_at,
    revision,
  });

  me.emit(memberIds, 'conversation.changed', { conversation_id, revision });
  return { sent_at, revision };
}
