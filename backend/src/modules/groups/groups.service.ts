import { randomUUID } from 'node:crypto';

import {
  MAX_GROUP_MEMBERS,
  type Conversation,
  type Member,
  type NewGroup,
  type Notice,
} from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { getConversation } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import { isMembership, lockConversation, raiseRevision } from '../conversations/revisions.service';
import { assertFriends } from '../friends/friends.service';
import { messages } from '../messages/messages.tables';

export async function createGroup(
  me: Actor,
  { id: conversation_id = randomUUID(), title, member_ids }: NewGroup,
): Promise<Conversation> {
  await assertFriends(me, member_ids);

  const inserted = await me.db
    .insert(conversations)
    .values({ id: conversation_id, kind: 'group', title, created_by: me.id })
    .onConflictDoNothing();
  if (!inserted.rowCount) return getConversation(me, conversation_id);

  await me.db
    .insert(members)
    .values([
      { conversation_id, profile_id: me.id, role: 'admin' },
      ...uniq(member_ids).map(profile_id => ({ conversation_id, profile_id })),
    ]);
  await postNotice(me, conversation_id, { kind: 'created', title });

  return getConversation(me, conversation_id);
}

export async function renameGroup(me: Actor, id: string, title: string): Promise<Conversation> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);
  if (group.title === title) return group;

  await me.db.update(conversations).set({ title }).where(eq(conversations.id, id));
  await postNotice(me, id, { kind: 'renamed', title });

  return getConversation(me, id);
}

export async function addMember(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);

  if (group.members.some(member => member.profile_id === profile_id)) return;
  if (group.members.length >= MAX_GROUP_MEMBERS) throw new Refusal('group_full');
  await assertFriends(me, [profile_id]);

  // The line that says they were added is the first that they can read.
  const { sent_at, revision } = await postNotice(me, id, { kind: 'added', profile_id });
  await me.db
    .insert(members)
    .values({ conversation_id: id, profile_id, joined_at: sent_at, restart_revision: revision });

  me.emit([profile_id], 'conversation.changed', { conversation_id: id, revision });
}

/** The database then replaces a last admin, and deletes a group that is left empty. */
export async function removeMember(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  const isLeaving = memberOf(group, profile_id).profile_id === me.id;
  if (!isLeaving) assertAdmin(me, group);

  await postNotice(me, id, isLeaving ? { kind: 'left' } : { kind: 'removed', profile_id });
  await me.db.delete(members).where(isMembership(id, profile_id));
  await me.record('group-left', profile_id, id);
}

export async function makeAdmin(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);
  if (memberOf(group, profile_id).role === 'admin') return;

  await me.db.execute(sql`select make_admin(${id}, ${profile_id})`);
  await postNotice(me, id, { kind: 'promoted', profile_id });
}

async function lockGroup(me: Actor, id: string): Promise<Conversation> {
  await lockConversation(me, id);
  const conversation = await getConversation(me, id);

  if (conversation.kind !== 'group') throw new Refusal('not_a_group');
  return conversation;
}

function memberOf(group: Conversation, profileId: string): Member {
  const member = group.members.find(({ profile_id }) => profile_id === profileId);
  if (!member) throw new Refusal('not_found');

  return member;
}

function assertAdmin(me: Actor, group: Conversation): void {
  if (memberOf(group, me.id).role !== 'admin') throw new Refusal('admins_only');
}

/** Writes a line in the chat, and tells the members to catch up with it and with what it says. */
async function postNotice(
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
