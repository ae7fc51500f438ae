import { MAX_PINS, type MessagePin } from '@tapri/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { without } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import {
  assertHasContent,
  isNotHidden,
  isWithheld,
  lockMessage,
} from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { assertChatIsOpen } from '../messages/openChats';
import { postNotice } from '../revisions/notices.service';
import { raiseRevision } from '../revisions/revisions.service';
import { conversations } from './conversations.tables';

/** Any member may pin or unpin. One pin too many takes the place of the oldest. */
export async function pinMessage(me: Actor, { message_id, pinned }: MessagePin): Promise<void> {
  const message = await lockMessage(me, message_id);
  const { conversation_id } = message;
  const isThisChat = eq(conversations.id, conversation_id);
  const chat = await me.db.select().from(conversations).where(isThisChat).then(firstOrNotFound);

  if (chat.pinned_ids.includes(message_id) === pinned) return;
  assertHasContent(message);
  await assertChatIsOpen(me, conversation_id);

  const pinned_ids = pinned
    ? [message_id, ...chat.pinned_ids].slice(0, MAX_PINS)
    : without(chat.pinned_ids, message_id);
  const { revision, memberIds } = await raiseRevision(me, conversation_id, { pinned_ids });

  if (pinned) await postNotice(me, conversation_id, { kind: 'pinned' });
  else me.emit(memberIds, 'conversation.changed', { conversation_id, revision });
}

/** A column for a query over `conversations`. It is null where the member sees no pin. */
export function visiblePinIds(db: Queries): SQL<string[] | null> {
  const { pinned_ids } = conversations;
  const visible = db
    .select({ ids: sql`array_agg(id order by array_position(${pinned_ids}, id))` })
    .from(messages)
    .where(and(sql`${messages.id} = any(${pinned_ids})`, isNotHidden, sql`not ${isWithheld}`));

  return sql`case when ${pinned_ids} <> '{}' then ${visible} end`;
}
