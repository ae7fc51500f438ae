import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { union } from 'es-toolkit';

import type { Actor } from '../../actor';
import { firstOrNotFound, isAnyOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { conversations, members } from '../conversations/conversations.tables';
import { friendships } from '../friends/friends.tables';

interface RaisedRevision {
  conversation_id: string;
  revision: number;
  active_at: string;
  memberIds: string[];
}

export function isMembership(conversationId: string, profileId: string): SQL | undefined {
  return and(eq(members.conversation_id, conversationId), eq(members.profile_id, profileId));
}

/** Refuses a chat that the member is not in. */
export async function memberIdsOf(me: Actor, id: string): Promise<string[]> {
  const rows = await me.db
    .select({ id: members.profile_id })
    .from(members)
    .where(eq(members.conversation_id, id));
  if (rows.length === 0) throw new Refusal('not_found');

  return rows.map(row => row.id);
}

/** Every change to a conversation takes this lock first, so changes commit in revision order. */
export async function lockConversation(me: Actor, id: string): Promise<void> {
  await me.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, id))
    .for('no key update')
    .then(firstOrNotFound);
}

/** Counts one change, and says who should hear of it. */
export function raiseRevision(
  me: Pick<Actor, 'db'>,
  id: string,
  fields?: PgUpdateSetSource<typeof conversations>,
): Promise<RaisedRevision> {
  return raiseRevisions(me, [id], fields).then(firstOrNotFound);
}

function raiseRevisions(
  me: Pick<Actor, 'db'>,
  ids: string[],
  fields?: PgUpdateSetSource<typeof conversations>,
): Promise<RaisedRevision[]> {
  const memberIds = me.db
    .select({ id: members.profile_id })
    .from(members)
    .where(eq(members.conversation_id, conversations.id));

  return me.db
    .update(conversations)
    .set({ ...fields, revision: sql`${conversations.revision} + 1` })
    .where(isAnyOf(conversations.id, ids))
    .returning({
      conversation_id: conversations.id,
      revision: conversations.revision,
      active_at: conversations.active_at,
      memberIds: sql<string[]>`array${memberIds}`,
    });
}

/** Phones keep each member's name and avatar with the chat, so a new one is a change to it. */
export async function announceProfileChange(me: Actor): Promise<void> {
  const raised = await raiseRevisions(me, await lockChatsWith(me, me.id));
  const relations = await me.db.select().from(friendships);

  for (const { conversation_id, revision, memberIds } of raised) {
    me.emit(memberIds, 'conversation.changed', { conversation_id, revision });
  }

  const acquaintanceIds = [
    ...raised.flatMap(chat => chat.memberIds),
    ...relations.flatMap(({ requester_id, addressee_id }) => [requester_id, addressee_id]),
  ];
  me.emit(union([me.id], acquaintanceIds), 'profile.changed', { profile_id: me.id });
}

/** A block changes how old messages in a group look, so the blocker's phones fetch them afresh. */
export async function restartGroupsWith(me: Actor, otherId: string): Promise<void> {
  for (const conversation_id of await lockChatsWith(me, otherId, eq(conversations.kind, 'group'))) {
    const { revision } = await raiseRevision(me, conversation_id);

    await me.db
      .update(members)
      .set({ restart_revision: revision })
      .where(isMembership(conversation_id, me.id));
    me.emit([me.id], 'conversation.changed', { conversation_id, revision });
  }
}

/** Locks in the order of ids, as sends do, so that the two cannot deadlock. */
async function lockChatsWith(me: Actor, profileId: string, filter?: SQL): Promise<string[]> {
  const rows = await me.db
    .select({ id: conversations.id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(and(eq(members.profile_id, profileId), filter))
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });

  return rows.map(row => row.id);
}
