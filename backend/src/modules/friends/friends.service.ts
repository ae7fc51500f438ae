import { MAX_FRIENDS, type Friendship } from '@tapri/contract';
import { and, desc, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { isMyFriend, ME } from '../../db/policies';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { recordAcceptance } from '../activity/record.service';
import { assertAnotherMember, publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { friendships } from './friends.tables';

const MOST_REQUESTS_SHOWN = 200;

const { id, requester_id, addressee_id, status, created_at } = friendships;

const otherPerson = sql<string>`case when ${requester_id} = ${ME} then ${addressee_id} else ${requester_id} end`;
const awaitsMyAnswer = sql`(${addressee_id} = ${ME} and ${status} = 'pending')`;

export function listFriendships(me: Actor, filter?: SQL): Promise<Friendship[]> {
  return me.db
    .select({ id, requester_id, addressee_id, status, created_at, profile: publicProfile })
    .from(friendships)
    .innerJoin(profiles, eq(profiles.id, otherPerson))
    .where(filter)
    .orderBy(sql`lower(${profiles.display_name})`);
}

export function listFriendsAndRequests(me: Actor): Promise<Friendship[]> {
  return listFriendships(me, or(not(awaitsMyAnswer), isShownRequest(me)));
}

export function listRequests(me: Actor, filter: SQL): Promise<Friendship[]> {
  return listFriendships(me, and(isShownRequest(me), filter));
}

/** Nobody chooses how many requests they get, so only the newest are shown. */
function isShownRequest(me: Actor): SQL {
  const newest = me.db
    .select({ id })
    .from(friendships)
    .where(awaitsMyAnswer)
    .orderBy(desc(created_at))
    .limit(MOST_REQUESTS_SHOWN);

  return inArray(id, newest);
}

/** Asking twice changes nothing, and asking someone who has asked already accepts. */
export async function requestFriendship(me: Actor, otherId: string): Promise<Friendship> {
  await assertAnotherMember(me, otherId);
  await assertNotBlocked(me, otherId);

  const asked = await me.db
    .insert(friendships)
    .values({ requester_id: me.id, addressee_id: otherId })
    .onConflictDoNothing();
  const [accepted] = await me.db
    .update(friendships)
    .set({ status: 'accepted' })
    .where(and(eq(requester_id, otherId), eq(status, 'pending')))
    .returning();

  if (asked.rowCount || accepted) {
    await assertWithinLimit(me);
    announceChange(me, otherId);
  }
  if (accepted) await recordAcceptance(me, accepted);
  return firstOrNotFound(await listFriendships(me, eq(profiles.id, otherId)));
}

export async function acceptFriendship(me: Actor, friendshipId: string): Promise<Friendship> {
  const accepted = await me.db
    .update(friendships)
    .set({ status: 'accepted' })
    .where(eq(id, friendshipId))
    .returning()
    .then(firstOrNotFound);

  await assertWithinLimit(me);
  await recordAcceptance(me, accepted);
  announceChange(me, accepted.requester_id);
  return firstOrNotFound(await listFriendships(me, eq(id, friendshipId)));
}

/** Declines a request, takes one back, or unfriends. */
export async function endFriendship(me: Actor, friendshipId: string): Promise<void> {
  const { otherId } = await me.db
    .delete(friendships)
    .where(eq(id, friendshipId))
    .returning({ otherId: otherPerson })
    .then(firstOrNotFound);
  await me.record('friendship-ended', friendshipId);

  announceChange(me, otherId);
}

export async function dropRequestWith(me: Actor, otherId: string): Promise<void> {
  const dropped = await me.db
    .delete(friendships)
    .where(and(eq(status, 'pending'), eq(otherPerson, otherId)));

  if (dropped.rowCount) announceChange(me, otherId);
}

/** A friend's phone has posts to drop or to fetch again. A stranger's has none, and hears nothing. */
export async function announceBlockChange(me: Actor, otherId: string): Promise<void> {
  const isFriend = (await me.db.$count(friendships, eq(otherPerson, otherId))) > 0;

  if (isFriend) announceChange(me, otherId);
  else me.emit([me.id], 'friendship.changed', { profile_id: otherId });
}

export async function assertFriends(me: Actor, otherIds: string[]): Promise<void> {
  const friendsAmongThem = await me.db.$count(
    profiles,
    and(inArray(profiles.id, otherIds), isMyFriend(profiles.id)),
  );

  if (friendsAmongThem < new Set(otherIds).size) throw new Refusal('not_friends');
}

/** A request that the member sent holds a place, so that its acceptance cannot pass their limit. */
async function assertWithinLimit(me: Actor): Promise<void> {
  if ((await me.db.$count(friendships, not(awaitsMyAnswer))) > MAX_FRIENDS)
    throw new Refusal('too_many_friends');
}

async function assertNotBlocked(me: Actor, otherId: string): Promise<void> {
  const { rows } = await me.db.execute(sql`select is_blocked_with(${otherId}) as blocked`);

  if (rows[0]?.blocked) throw new Refusal('member_unavailable');
}

function announceChange(me: Actor, otherId: string): void {
  me.emit([me.id], 'friendship.changed', { profile_id: otherId });
  me.emit([otherId], 'friendship.changed', { profile_id: me.id });
}
