import type { MessageMark } from '@tapri/contract';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { members } from '../conversations/conversations.tables';
import { lockConversation, raiseRevision } from '../conversations/revisions.service';
import { unreadCount } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';

type Mark = 'last_delivered_at' | 'last_read_at';

/** Moves one of the member's marks up to a message. A mark never moves back. */
export async function moveMark(me: Actor, mark: Mark, target: MessageMark): Promise<void> {
  const { conversation_id } = target;
  const sentAt = await sentAtOf(me, target);

  await lockConversation(me, conversation_id);
  const [moved] = await me.db
    .update(members)
    // Whatever has been read has also been delivered.
    .set({
      last_delivered_at: sql`greatest(${members.last_delivered_at}, ${sentAt})`,
      [mark]: sentAt,
    })
    .where(
      and(
        eq(members.conversation_id, conversation_id),
        eq(members.profile_id, me.id),
        or(isNull(members[mark]), lt(members[mark], sentAt)),
      ),
    )
    .returning({
      last_delivered_at: members.last_delivered_at,
      last_read_at: members.last_read_at,
      unread_count: unreadCount(me),
    });
  if (!moved) return;

  const { revision, memberIds } = await raiseRevision(me, conversation_id);
  const { unread_count, ...marks } = moved;
  const receipt = { conversation_id, revision, profile_id: me.id, ...marks };
  const otherIds = memberIds.filter(id => id !== me.id);

  me.emit([me.id], 'receipt', { ...receipt, unread_count });
  me.emit(otherIds, 'receipt', receipt);
}

async function sentAtOf(me: Actor, { conversation_id, message_id }: MessageMark): Promise<string> {
  const message = await me.db
    .select({ sent_at: messages.sent_at })
    .from(messages)
    .where(and(eq(messages.id, message_id), eq(messages.conversation_id, conversation_id)))
    .then(firstOrNotFound);

  return message.sent_at;
}
