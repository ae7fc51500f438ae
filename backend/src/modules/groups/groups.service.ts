import { randomUUID } from 'node:crypto';

import { MAX_GROUP_MEMBERS, type Conversation, type Member, type NewGroup } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { getConversation } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import { assertFriends } from '../friends/friends.service';
import { postNotice } from '../revisions/notices.service';
import { isMembership } from '../revisions/revisions.service';
import { changeGroup } from './details.service';
import { assertAdmin, lockGroup, memberOf } from './groupRules';
import { forgetOutsider, hasAsked, keepOut } from './outsiders.service';

export async function createGroup(
  me: Actor,
  { id: conversation_id = randomUUID(), title, member_ids }: NewGroup,
): Promise<Conversation> {
  await assertFriends(me, member_ids);

  const inserted = await me.db
    .insert(conversations)
    .values({ id: conversation_id, kind: 'group', title, created_by: me.id })
    .onConflictDoNothing();
  if (!inserted.rowCount) return amendGroup(me, conversation_id, title, member_ids);

  await me.db
    .insert(members)
    .values([
      { conversation_id, profile_id: me.id, role: 'admin' },
      ...uniq(member_ids).map(profile_id => ({ conversation_id, profile_id })),
    ]);
  await postNotice(me, conversation_id, { kind: 'created', title });

  return getConversation(me, conversation_id);
}

/** After a lost answer the founder tries again, and may have changed the name or the friends. */
async function amendGroup(
  me: Actor,
  id: string,
  title: string,
  friendIds: string[],
): Promise<Conversation> {
  const group = await changeGroup(me, id, { title });
  const presentIds = group.members.map(member => member.profile_id);

  for (const leftOut of difference(presentIds, [me.id, ...friendIds]))
    await takeOut(me, id, leftOut);
  for (const added of difference(friendIds, presentIds)) await addMember(me, id, added);

  return getConversation(me, id);
}

/** Adds a friend, or approves someone who asked to join by the link. */
export async function addMember(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);

  if (group.members.some(member => member.profile_id === profile_id)) return;
  if (group.members.length >= MAX_GROUP_MEMBERS) throw new Refusal('group_full');
  if (!(await hasAsked(me, id, profile_id))) await assertMayAdd(me, id, profile_id);

  // The line that says they were added is the first that they can read.
  const { sent_at, revision } = await postNotice(me, id, { kind: 'added', profile_id });
  await me.db
    .insert(members)
    .values({ conversation_id: id, profile_id, joined_at: sent_at, restart_revision: revision });
  await forgetOutsider(me, id, profile_id);

  me.emit([profile_id], 'conversation.changed', { conversation_id: id, revision });
}

async function assertMayAdd(me: Actor, id: string, profileId: string): Promise<void> {
  await assertFriends(me, [profileId]);

  const { rowCount } = await me.db.execute(
    sql`select where has_blocked_group(${id}, ${profileId})`,
  );
  if (rowCount) throw new Refusal('member_unavailable');
}

export async function removeMember(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  if (memberOf(group, profile_id).profile_id === me.id) return leave(me, group);
  assertAdmin(me, group);

  await keepOut(me, id, profile_id);
  await takeOut(me, id, profile_id);
}

async function takeOut(me: Actor, id: string, profile_id: string): Promise<void> {
  await postNotice(me, id, { kind: 'removed', profile_id });
  await me.db.delete(members).where(isMembership(id, profile_id));
  await me.record('group-left', profile_id, id);
}

/** The database deletes a group that is left empty. */
async function leave(me: Actor, group: Conversation): Promise<void> {
  const heir = heirOf(group, me.id);

  await postNotice(me, group.id, { kind: 'left' });
  if (heir) {
    await me.db.execute(sql`select make_admin(${group.id}, ${heir.profile_id})`);
    await postNotice(me, group.id, { kind: 'succeeded', profile_id: heir.profile_id });
  }
  await me.db.delete(members).where(isMembership(group.id, me.id));
  await me.record('group-left', me.id, group.id);
}

export async function makeAdmin(me: Actor, id: string, profile_id: string): Promise<void> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);
  if (memberOf(group, profile_id).role === 'admin') return;

  await me.db.execute(sql`select make_admin(${id}, ${profile_id})`);
  await postNotice(me, id, { kind: 'promoted', profile_id });
}

/** When the last admin leaves, the longest-standing member takes over. */
function heirOf({ members: everyone }: Conversation, leaverId: string): Member | undefined {
  const staying = everyone.filter(member => member.profile_id !== leaverId);

  return staying.some(member => member.role === 'admin') ? undefined : staying[0];
}
