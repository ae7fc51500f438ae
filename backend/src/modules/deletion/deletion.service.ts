import { deletedProfile } from '@tapri/contract';
import { and, eq, sql } from 'drizzle-orm';

import { actAs, type Actor } from '../../actor';
import type { Context } from '../../context';
import { conversations, members } from '../conversations/conversations.tables';
import { friendships } from '../friends/friends.tables';
import { removeMember } from '../groups/groups.service';
import { deleteHealthData } from '../health/health.service';
import { profiles } from '../profiles/profiles.tables';
import { announceProfileChange } from '../revisions/revisions.service';

const BLANK_PRIVATE_FIELDS = {
  avatar_id: null,
  bio: '',
  birth_date: '1900-01-01',
  show_last_seen: false,
  findable_by_number: false,
  cycle_tracking: false,
  health_cleared_at: null,
};

export async function deleteAndDisconnect(context: Context, accountId: string): Promise<void> {
  const { realtime } = context;
  const endedSessionIds = await actAs(accountId, context, realtime)(deleteAccount);

  for (const id of endedSessionIds) realtime.disconnectSession(id);
}

/** Does what cannot wait for the purge job, and returns the ids of the sessions that it ended. */
export async function deleteAccount(me: Actor): Promise<string[]> {
  // First, because it locks every chat in the order that sends do.
  await announceProfileChange(me);
  await leaveGroups(me);
  await endFriendships(me);
  await deleteHealthData(me);
  await blankProfile(me);
  await me.record('account-deleted', me.id);

  const { rows } = await me.db.execute<{ id: string }>(sql`select close_account() as id`);
  return rows.map(session => session.id);
}

async function leaveGroups(me: Actor): Promise<void> {
  const groups = await me.db
    .select({ id: conversations.id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(and(eq(members.profile_id, me.id), eq(conversations.kind, 'group')));

  for (const { id } of groups) await removeMember(me, id, me.id);
}

/** Only friends see a member's posts, so this hides those too. */
async function endFriendships(me: Actor): Promise<void> {
  const ended = await me.db.delete(friendships).returning();
  const people = ended.flatMap(({ requester_id, addressee_id }) => [requester_id, addressee_id]);
  const others = people.filter(id => id !== me.id);

  me.emit(others, 'friendship.changed', { profile_id: me.id });
}

async function blankProfile(me: Actor): Promise<void> {
  const { id, ...publicFields } = deletedProfile(me.id);

  await me.db
    .update(profiles)
    .set({ ...publicFields, ...BLANK_PRIVATE_FIELDS })
    .where(eq(profiles.id, id));
}
