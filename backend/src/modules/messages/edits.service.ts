import {
  DELETE_WINDOW_MINUTES,
  EDIT_WINDOW_MINUTES,
  isInAccounts,
  type Message,
  type MessageEdit,
} from '@tapri/contract';
import { and, eq, gte } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Actor } from '../../actor';
import { minutesFromNow, NOW } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { raiseRevision } from '../revisions/revisions.service';
import { audienceOf, emitMessage } from './audience';
import { findMentions } from './mentions.service';
import { conversationIdOf, findSentId, getMessage, lockMessage } from './messages.service';
import { hiddenMessages, messages } from './messages.tables';
import { assertChatIsOpen } from './openChats';
import { wordColumnsOf } from './words.service';

export async function editMessage(me: Actor, { message_id, body }: MessageEdit): Promise<Message> {
  const message = await lockOwnMessage(me, message_id);

  if (message.deleted_for_all) throw new Refusal('message_deleted');
  if (message.forwarded) throw new Refusal('forward_not_editable');
  if (message.body === body) return message;
  if (!(await wasSentWithin(me, message, EDIT_WINDOW_MINUTES)))
    throw new Refusal('edit_window_closed');
  await assertChatIsOpen(me, message.conversation_id);

  const mentions = await findMentions(me, message.conversation_id, body, message.mentions);

  return changeMessage(me, message, {
    body,
    mentions: mentions ?? null,
    edited_at: NOW,
    ...wordColumnsOf({ ...message, body }),
  });
}

export async function deleteForEveryone(me: Actor, messageId: string): Promise<void> {
  const message = await lockOwnMessage(me, messageId);

  if (message.deleted_for_all) return;
  if (!(await wasSentWithin(me, message, DELETE_WINDOW_MINUTES)))
    throw new Refusal('delete_window_closed');

  // The `erase_message` trigger takes the content.
  await changeMessage(me, message, { deleted_for_all: true });
  await me.record('message-deleted', messageId);
}

/** For a message that was deleted while pending, and that may have arrived all the same. */
export async function withdrawMessage(me: Actor, clientId: string): Promise<void> {
  const id = await findSentId(me, clientId);

  if (id) await deleteForEveryone(me, id);
}

export async function deleteForMe(me: Actor, message_id: string): Promise<void> {
  const conversation_id = await conversationIdOf(me, message_id);
  const { revision } = await raiseRevision(me, conversation_id);

  const hidden = await me.db
    .insert(hiddenMessages)
    .values({ profile_id: me.id, message_id, conversation_id, revision })
    .onConflictDoNothing();
  if (hidden.rowCount) await me.record('message-deleted-for-one', me.id, message_id);

  me.emit([me.id], 'conversation.changed', { conversation_id, revision });
}

export async function lockOwnMessage(me: Actor, id: string): Promise<Message> {
  const message = await lockMessage(me, id);
  if (message.sender_id !== me.id || message.notice) throw new Refusal('not_your_message');

  return message;
}

async function wasSentWithin(me: Actor, { id }: Message, minutes: number): Promise<boolean> {
  const recent = and(eq(messages.id, id), gte(messages.sent_at, minutesFromNow(-minutes)));

  return (await me.db.$count(messages, recent)) > 0;
}

export async function changeMessage(
  me: Actor,
  message: Message,
  fields: PgUpdateSetSource<typeof messages>,
): Promise<Message> {
  const { id, conversation_id } = message;
  const { revision, memberIds } = await raiseRevision(me, conversation_id);

  const audience = await me.db
    .update(messages)
    .set({ ...fields, revision })
    .where(eq(messages.id, id))
    .returning(audienceOf(message))
    .then(firstOrNotFound);
  const changed = await getMessage(me, id);

  emitMessage(me.emit, 'message.updated', changed, audience);
  if (isInAccounts(message.card)) me.emit(memberIds, 'balances.changed', { conversation_id });
  return changed;
}
