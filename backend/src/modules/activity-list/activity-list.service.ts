import type { Activity, List } from '@tapri/contract';
import { and, desc, lte, not } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThanPlaceholder, placeholdersOf, toCursor, type Cursor } from '../../db/cursor';
import type { Prepared, Queries } from '../../db/database';
import { isAnyOf, pageOf } from '../../db/rows';
import { activities } from '../activity/activity.tables';
import { isItsActor } from '../notifications/activity.service';
import { readComments } from '../posts/comments.service';
import { readOutlines } from '../posts/feed.service';
import { comments } from '../posts/responses.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';

const PAGE_SIZE = 30;

type ActivityRow = Omit<Activity, 'post' | 'comment'> & { comment_id: string | null };

const { id, kind, post_id, comment_id, is_seen, created_at } = activities;

export async function listActivity(me: Actor, cursor?: Cursor): Promise<List<Activity>> {
  const rows = await me.prepared(afterCursor).execute(placeholdersOf(cursor));
  const page = pageOf(rows, PAGE_SIZE, row => toCursor(row.created_at, row.id));

  const itsPosts = await readOutlines(me, compact(page.items.map(row => row.post_id)));
  const commentIds = compact(page.items.map(row => row.comment_id));
  const itsComments = await readComments(me, isAnyOf(comments.id, commentIds));

  const items = page.items.map(({ comment_id: commentId, ...row }) => {
    const post = itsPosts.find(one => one.id === row.post_id);
    const comment = itsComments.find(one => one.id === commentId);

    return {
      ...row,
      post: post ? { ...pick(post, ['kind', 'author_id']), media: post.media.slice(0, 1) } : null,
      comment: comment ? pick(comment, ['body', 'mentions']) : null,
    };
  });
  return { ...page, items };
}

function afterCursor(db: Queries): Prepared<ActivityRow> {
  return db
    .select({ id, kind, post_id, comment_id, is_seen, created_at, profile: publicProfile })
    .from(activities)
    .innerJoin(profiles, isItsActor)
    .where(olderThanPlaceholder(created_at, id))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1)
    .prepare('activity_page');
}

/** What came after the newest one that the member was shown stays unseen. */
export async function markActivitySeen(me: Actor, until: string): Promise<void> {
  const { rowCount } = await me.db
    .update(activities)
    .set({ is_seen: true })
    .where(and(not(is_seen), lte(created_at, until)));

  if (rowCount) me.emit([me.id], 'activity.changed', {});
}
