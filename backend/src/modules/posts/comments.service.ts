import { randomUUID } from 'node:crypto';

import type { Comment, List, NewComment } from '@tapri/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { compact, omit, uniq } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { firstOrNotFound, pageOf } from '../../db/rows';
import { recordComment } from '../activity/record.service';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { audienceOf } from './audience.service';
import { findPost } from './feed.service';
import { readMentions, recordMentions } from './mentions.service';
import { comments } from './responses.tables';
import { assertNotWithdrawn } from './withdrawals.service';

const PAGE_SIZE = 50;

const commentFields = omit(getTableColumns(comments), ['hidden', 'reply_to_id']);

const answeredComment = sql<Comment['reply_to']>`(
  select json_build_object('id', answered.id, 'author_name', writer.display_name)
  from ${comments} answered join ${profiles} writer on writer.id = answered.author_id
  where answered.id = ${comments.reply_to_id})`;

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

export async function addComment(me: Actor, post_id: string, draft: NewComment): Promise<Comment> {
  const { body, reply_to_id, client_id = randomUUID() } = draft;
  const post = await findPost(me, post_id);
  await assertNotWithdrawn(me, client_id);

  const answered = reply_to_id ? await findComment(me, post_id, reply_to_id) : undefined;
  const [added] = await me.db
    .insert(comments)
    .values({ post_id, author_id: me.id, client_id, body, reply_to_id: answered?.id })
    .onConflictDoNothing()
    .returning();

  if (added) {
    await recordComment(me, added, {
      mentionedIds: await recordMentions(me, added),
      answeredIds: compact([post.author_id, answered?.author_id]),
    });
    me.emit(await audienceOf(me, post_id), 'post.changed', { id: post_id });
  }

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
  const toldIds = await listToldOf(me, id);
  const { post_id } = await me.db
    .delete(comments)
    .where(eq(comments.id, id))
    .returning()
    .then(firstOrNotFound);
  await me.record('comment-deleted', id);

  me.emit(await audienceOf(me, post_id), 'post.changed', { id: post_id });
  me.emit(toldIds, 'activity.changed', {});
}

/** Those in whose activity a comment may be. */
async function listToldOf(me: Actor, id: string): Promise<string[]> {
  const { post_id, mentions, reply_to } = await getComment(me, id);
  const post = await findPost(me, post_id);
  const answered = reply_to && (await findComment(me, post_id, reply_to.id));

  return uniq(
    compact([post.author_id, answered?.author_id, ...mentions.map(one => one.profile_id)]),
  );
}

async function findComment(
  me: Actor,
  postId: string,
  id: string,
): Promise<Pick<Comment, 'id' | 'author_id'> | undefined> {
  const [found] = await me.db
    .select({ id: comments.id, author_id: comments.author_id })
    .from(comments)
    .where(and(eq(comments.id, id), eq(comments.post_id, postId)));

  return found;
}

/** The newest page of those that match. */
export async function readComments(me: Actor, filter: SQL | undefined): Promise<Comment[]> {
  const rows = await me.db
    .select({ ...commentFields, author: publicProfile, reply_to: answeredComment })
    .from(comments)
    .innerJoin(profiles, eq(profiles.id, comments.author_id))
    .where(filter)
    .orderBy(desc(comments.created_at), desc(comments.id))
    .limit(PAGE_SIZE + 1);
  const mentions = await readMentions(
    me,
    rows.map(row => row.id),
  );

  return rows.map(row => ({ ...row, mentions: mentions[row.id] ?? [] }));
}
