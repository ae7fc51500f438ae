import type { List, PostVisitor } from '@tapri/contract';
import { and, desc, eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { recordLike } from '../activity/record.service';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { findPost } from './feed.service';
import { reactions, updateViews } from './responses.tables';

const PAGE_SIZE = 50;

const VISITS = {
  likes: { table: reactions, who: reactions.profile_id, at: reactions.created_at },
  views: { table: updateViews, who: updateViews.viewer_id, at: updateViews.viewed_at },
};

export async function setLiked(me: Actor, post_id: string, isLiked: boolean): Promise<void> {
  const { author_id } = await findPost(me, post_id);

  const { rowCount } = isLiked
    ? await me.db.insert(reactions).values({ post_id, profile_id: me.id }).onConflictDoNothing()
    : await me.db.delete(reactions).where(eq(reactions.post_id, post_id));

  if (!rowCount || author_id === me.id) return;

  if (isLiked) await recordLike(me, post_id, author_id);
  me.emit([author_id], 'post.changed', { id: post_id });
  me.emit([author_id], 'activity.changed', {});
}

/** An author who watches their own Update is not one of its viewers. */
export async function recordView(me: Actor, post_id: string): Promise<void> {
  const { author_id, kind } = await findPost(me, post_id);
  if (kind !== 'update') throw new Refusal('not_found');
  if (author_id === me.id) return;

  const { rowCount } = await me.db
    .insert(updateViews)
    .values({ post_id, viewer_id: me.id })
    .onConflictDoNothing();

  if (rowCount) me.emit([author_id], 'post.changed', { id: post_id });
}

export async function listVisitors(
  me: Actor,
  postId: string,
  visits: keyof typeof VISITS,
  cursor?: Cursor,
): Promise<List<PostVisitor>> {
  const { author_id } = await findPost(me, postId);
  if (visits === 'views' && author_id !== me.id) throw new Refusal('not_found');

  const { table, who, at } = VISITS[visits];
  const rows = await me.db
    .select({ ...publicProfile, at })
    .from(table)
    .innerJoin(profiles, eq(profiles.id, who))
    .where(and(eq(table.post_id, postId), olderThan(cursor, at, who)))
    .orderBy(desc(at), desc(who))
    .limit(PAGE_SIZE + 1);

  return pageOf(rows, PAGE_SIZE, visitor => toCursor(visitor.at, visitor.id));
}
