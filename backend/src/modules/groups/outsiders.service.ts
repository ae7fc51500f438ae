import type { PublicProfile } from '@tapri/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { assertAdmin, getGroup, lockGroup } from './groupRules';
import { groupRemovals, joinRequests } from './links.tables';

type Outsiders = typeof joinRequests | typeof groupRemovals;

function isRowOf(table: Outsiders, groupId: string, profileId: string): SQL | undefined {
  return and(eq(table.conversation_id, groupId), eq(table.profile_id, profileId));
}

/** Who waits for an admin's answer, the longest first. */
export async function listAskers(me: Actor, groupId: string): Promise<PublicProfile[]> {
  assertAdmin(me, await getGroup(me, groupId));
  const isAvailable = sql`not ${profiles.is_deleted} and not is_blocked_with(${profiles.id})`;

  return me.db
    .select(publicProfile)
    .from(joinRequests)
    .innerJoin(profiles, eq(profiles.id, joinRequests.profile_id))
    .where(and(eq(joinRequests.conversation_id, groupId), isAvailable))
    .orderBy(joinRequests.created_at);
}

export async function hasAsked(me: Actor, groupId: string, profileId: string): Promise<boolean> {
  return (await listAskers(me, groupId)).some(asker => asker.id === profileId);
}

export async function declineAsker(me: Actor, groupId: string, profileId: string): Promise<void> {
  assertAdmin(me, await lockGroup(me, groupId));

  await me.db.delete(joinRequests).where(isRowOf(joinRequests, groupId, profileId));
}

export async function keepOut(
  me: Actor,
  conversation_id: string,
  profile_id: string,
): Promise<void> {
  await me.db.insert(groupRemovals).values({ conversation_id, profile_id }).onConflictDoNothing();
  await me.record('kept-out-of-group', profile_id, conversation_id);
}

/** Someone whom an admin has added is no longer waiting, and no longer kept out. */
export async function forgetOutsider(me: Actor, groupId: string, profileId: string): Promise<void> {
  for (const table of [joinRequests, groupRemovals])
    await me.db.delete(table).where(isRowOf(table, groupId, profileId));
}
