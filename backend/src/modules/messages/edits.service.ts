import {
  DELETE_WINDOW_MINUTES,
  EDIT_WINDOW_MINUTES,
  type Message,
  type MessageEdit,
} from '@tapri/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Actor } from '../../actor';
import { minutesFromNow, NOW } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { lockConversation, raiseRevision } from '../conversations/revisions.service';
import { emitMessage } from './audience';
import { getMessage } from './messages.service';
import { hiddenMessages, messages } from './messages.tables';

export async function editMessage(me: Actor, { message_id, body }: MessageEdit): Promise<Message> {
  const message = await lockOwnMessage(me, message_id);

  if (message.deleted_for_all) throw new Refusal('message_deleted');
  if (message.body === body) return message;
  if (!(await wasSentWithin(me, message, EDIT_WINDOW_MINUTES)))
    throw new Refusal('edit_window_closed');

  return changeMessage(me, message, { body, edited_at: NOW });
}

export async function deleteForEveryone(me: Actor, messageId: string): Promise<void> {
  const message = await lockOwnMessage(me, messageId);

  if (message.deleted_for_all) return;
  if (!(await wasSentWithin(me, message, DELETE_WINDOW_MINUTES)))
    throw new Refusal('delete_window_closed');

  await changeMessage(me, message, {
    deleted_for_all: true,
    body: null,
    attachment_id: null,
    reply_to_id: null,
    post_id: null,
    edited_at: null,
  });
}

export async function deleteForMe(me: Actor, message_id: string): Promise<void> {
  const { conversation_id } = await me.db
    .select({ conversation_id: messages.conversation_id })
    .from(messages)
    .where(eq(messages.id, message_id))
    .then(firstOrNotFound);
  const { revision } = await raiseRevision(me, conversation_id);

  await me.db
    .insert(hiddenMessages)
    .values({ profile_id: me.id, message_id, conversation_id, revision })
    .onConflictDoNothing();

  me.emit([me.id], 'conversation.changed', { conversation_id, revision });
}

async function lockOwnMessage(me: Actor, id: string): Promise<Message> {
  const { sender_id, notice, conversation_id } = await getMessage(me, id);
  if (sender_id !== me.id || notice) throw new Refusal('not_your_message');

  // It is read again, because another device may have changed it before the lock was won.
  await lockConversation(me, conversation_id);
  return getMessage(me, id);
}

async function wasSentWithin(me: Actor, { id }: Message, minutes: number): Promise<boolean> {
  const recent = and(eq(messages.id, id), gte(messages.sent_at, minutesFromNow(-minutes)));

  return (await me.db.$count(messages, recent)) > 0;
}

async function changeMessage(
  me: Actor,
  { id, conversation_id }: Message,
  fields: PgUpdateSetSource<typeof messages>,
): Promise<Message> {
  const { revision } = await raiseRevision(me, conversation_id);

  const audience = await me.db
    .update(messages)
    .set({ ...fields, revision })
    .where(eq(messages.id, id))
    .returning({
      recipients: sql<string[]>`viewers_of(${id})`,
      blockers: sql<string[]>`blockers_in(${conversation_id})`,
    })
    .then(firstOrNotFound);
  const changed = await getMessage(me, id);

  emitMessage(me.emit, 'message.updated', changed, audience);
  return changed;
}
