import type { PublicProfile } from '@tapri/contract';
import { desc, eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { announceBlockChange, dropRequestWith } from '../friends/friends.service';
import { joinRequests } from '../groups/links.tables';
import { assertAnotherMember, publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { restartGroupsWith } from '../revisions/revisions.service';
import { blocks } from './blocks.tables';

export function listBlockedMembers(me: Actor): Promise<PublicProfile[]> {
  return me.db
    .select(publicProfile)
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blocked_id))
    .orderBy(desc(blocks.created_at));
}

/** A block suspends a friendship without ending it, so the blocked person is not told of it. */
export async function blockMember(me: Actor, otherId: string): Promise<void> {
  await assertAnotherMember(me, otherId);

  const added = await me.db
    .insert(blocks)
    .values({ blocker_id: me.id, blocked_id: otherId })
    .onConflictDoNothing();
  if (!added.rowCount) return;

  await me.record('blocked', me.id, otherId);
  await dropRequestWith(me, otherId);
  // Their requests to join this member's groups would wait unseen, and fill the queue.
  await me.db.delete(joinRequests).where(eq(joinRequests.profile_id, otherId));
  await restartGroupsWith(me, otherId);

  await announceBlockChange(me, otherId);
}

export async function unblockMember(me: Actor, otherId: string): Promise<void> {
  const lifted = await me.db.delete(blocks).where(eq(blocks.blocked_id, otherId));
  if (!lifted.rowCount) return;

  await me.record('unblocked', me.id, otherId);
  await restartGroupsWith(me, otherId);

  await announceBlockChange(me, otherId);
}
