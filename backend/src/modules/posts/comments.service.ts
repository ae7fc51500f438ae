import { randomUUID } from 'node:crypto';

import type { Comment, List } from '@tapri/contract';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { firstOrNotFound, pageOf } from '../../db/rows';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { findPost } from './feed.service';
import { comments } from './responses.tables';
import { assertNotWithdrawn } from './withdrawals.service';

const PAGE_SIZE = 50;

const commentFields = omit(getTableColumns(comments), ['hidden']);

export async function listComments(
  me: Actor,
  postId: string,
  cursor?: Cursor,
): Promise<List<Comment>> {
  await findPost(me, postId);

  const rows = await readComments(
    me,
    and(eq(comments.post_id, postId), olderThan(cursor, comments.created_at, comments.id)),
  );
  return pageOf(rows, PAGE_SIZE, comment => toCursor(comment.created_at, comment.id));
}

export function getComment(me: Actor, id: string): Promise<Comment> {
  return readComments(me, eq(comments.id, id)).then(firstOrNotFound);
}

export async function addComment(
  me: Actor,
  post_id: string,
  body: string,
  client_id: string = randomUUID(),
): Promise<Comment> {
  const post = await findPost(me, post_id);
  await assertNotWithdrawn(me, client_id);

  const { rowCount } = await me.db
    .insert(comments)
    .values({ post_id, author_id: me.id, client_id, body })
    .onConflictDoNothing();
  if (rowCount) me.emit([post.author_id], 'post.changed', { id: post_id });

  return readComments(me, isSentAs(me, client_id)).then(firstOrNotFound);
}

export async function deleteCommentSentAs(me: Actor, clientId: string): Promise<void> {
  const [sent] = await readComments(me, isSentAs(me, clientId));

  if (sent) await deleteComment(me, sent.id);
}

function isSentAs(me: Actor, clientId: string): SQL | undefined {
  return and(eq(comments.author_id, me.id), eq(comments.client_id, clientId));
}

export async function deleteComment(me: Actor, id: string): Promise<void> {
  const { post_id, author_id } = await me.db
    .delete(comments)
    .where(eq(comments.id, id))
    .returning()
    .then(firstOrNotFound);
  await me.record('comment-deleted', id);
  const post = await findPost(me, post_id);

  me.emit([post.author_id, author_id], 'post.changed', { id: post_id });
}

function readComments(me: Actor, filter: SQL | undefined): Promise<Comment[]> {
  return me.db
    .select({ ...commentFields, author: publicProfile })
    .from(comments)
    .innerJoin(profiles, eq(profiles.id, comments.author_id))
    .where(filter)
    .orderBy(desc(comments.created_at), desc(comments.id))
    .limit(PAGE_SIZE + 1);
}
