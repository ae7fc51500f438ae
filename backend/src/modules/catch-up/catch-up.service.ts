import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type ChatChange,
  type Conversation,
  type Revisions,
} from '@tapri/contract';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Actor } from '../../actor';
import { toIsoTime } from '../../db/columns';
import { firstOrNotFound, isAnyOf } from '../../db/rows';
import { findConversations } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import { findMessages, pageOfHistory } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';

// Keeps one answer small enough for a slow network. The phone asks again while `has_more`.
const MAX_CHATS_PER_ANSWER = 20;

/** What changed after the revisions that a phone holds, most recently active chats first. */
export async function catchUp(me: Actor, held: Revisions): Promise<CatchUp> {
  const current = await me.db
    .select({ id: conversations.id, revision: conversations.revision })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(eq(members.profile_id, me.id))
    .orderBy(desc(conversations.active_at));

  const currentIds = current.map(({ id }) => id);
  const changedIds = current
    .filter(({ id, revision }) => revision !== held[id])
    .map(({ id }) => id);

  return {
    changes: await describeChanges(me, changedIds.slice(0, MAX_CHATS_PER_ANSWER), held),
    removed_ids: difference(Object.keys(held), currentIds),
    has_more: changedIds.length > MAX_CHATS_PER_ANSWER,
    server_time: await readClock(me),
  };
}

async function describeChanges(me: Actor, ids: string[], held: Revisions): Promise<ChatChange[]> {
  if (ids.length === 0) return [];

  const changes: ChatChange[] = [];
  for (const conversation of await findConversations(me, isAnyOf(conversations.id, ids))) {
    changes.push(await changeSince(me, conversation, held[conversation.id] ?? 0));
  }
  return changes;
}

async function changeSince(
  me: Actor,
  conversation: Conversation,
  held: number,
): Promise<ChatChange> {
  const changedIds = me.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversation_id, conversation.id), gt(messages.revision, held)))
    .orderBy(messages.revision)
    .limit(MESSAGE_PAGE_SIZE + 1);
  const changed = await findMessages(me, inArray(messages.id, changedIds), MESSAGE_PAGE_SIZE + 1);

  // A phone is ahead of the server after the database has been restored from a backup.
  const restart = changed.length > MESSAGE_PAGE_SIZE || held > conversation.revision;
  if (!restart) return { conversation, messages: changed, restart };

  const newest = await pageOfHistory(me, conversation.id);
  return { conversation, messages: newest.items, restart };
}

async function readClock(me: Actor): Promise<string> {
  const { rows } = await me.db.execute<{ time: string }>(sql`select clock_timestamp() as time`);

  return toIsoTime(firstOrNotFound(rows).time);
}
