import type { PublicProfile } from '@tapri/contract';
import { and, eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { assertFriends, listFriendships } from '../friends/friends.service';
import { posts } from '../posts/posts.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { closeFriends } from './close-friends.tables';

export function listCloseFriends(me: Actor): Promise<PublicProfile[]> {
  return me.db
    .select(publicProfile)
    .from(closeFriends)
    .innerJoin(profiles, eq(profiles.id, closeFriends.friend_id))
    .orderBy(profiles.display_name);
}

export async function addCloseFriend(me: Actor, friend_id: string): Promise<void> {
  await assertFriends(me, [friend_id]);
  const friendship = firstOrNotFound(await listFriendships(me, eq(profiles.id, friend_id)));

  const { rowCount } = await me.db
    .insert(closeFriends)
    .values({ owner_id: me.id, friend_id, friendship_id: friendship.id })
    .onConflictDoNothing();

  if (rowCount) await announceChange(me, friend_id);
}

export async function removeCloseFriend(me: Actor, friendId: string): Promise<void> {
  const { rowCount } = await me.db.delete(closeFriends).where(eq(closeFriends.friend_id, friendId));
  if (!rowCount) return;

  await me.record('close-friend-removed', me.id, friendId);
  await announceChange(me, friendId);
}

/** The friend hears nothing of the list. Their feeds reload only if it gives or takes a post. */
async function announceChange(me: Actor, friendId: string): Promise<void> {
  const closePosts = await me.db.$count(
    posts,
    and(eq(posts.author_id, me.id), eq(posts.audience, 'close_friends')),
  );

  me.emit([me.id], 'close_friends.changed', {});
  if (closePosts > 0) me.emit([friendId], 'friendship.changed', { profile_id: me.id });
}
