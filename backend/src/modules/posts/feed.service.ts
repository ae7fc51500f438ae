import type { Attachment, FeedQuery, List, Post } from '@tapri/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import type { Prepared, Queries } from '../../db/database';
import { ME } from '../../db/policies';
import { firstOrNotFound, isAnyOfPlaceholder, pageOf } from '../../db/rows';
import { attachmentFields } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { postFiles, posts } from './posts.tables';
import { comments, reactions, updateViews } from './responses.tables';

interface Search {
  /** A query for the authors' ids. */
  authors: SQL;
  filter: SQL | undefined;
  perAuthor: number;
  limit: number;
}

// The rings are sorted on the phone, so a whole day of Updates comes at once.
const PAGE_SIZES = { moment: 20, clip: 20, update: 500 };

const NEWEST_FIRST = [desc(posts.created_at), desc(posts.id)];

/** Works author by author through the index, so strangers' posts cost nothing. */
export async function listFeed(
  me: Actor,
  { kind, author_id }: FeedQuery,
  cursor?: Cursor,
): Promise<List<Post>> {
  const size = PAGE_SIZES[kind];
  const limit = size + 1;
  const filter = and(eq(posts.kind, kind), olderThan(cursor, posts.created_at, posts.id));
  const everyone = author_id
    ? sql`select ${author_id}::uuid`
    : sql`select friend_ids() union all select ${me.id}::uuid`;

  // A page of 20 can only come from the 20 people who posted last, however many friends there are.
  const latest = await newestPosts(me, { authors: everyone, filter, perAuthor: 1, limit });
  const recent = sql`select unnest(${sql.param(latest.map(post => post.author_id))}::uuid[])`;
  const rows = await newestPosts(me, { authors: recent, filter, perAuthor: limit, limit });

  const page = pageOf(rows, size, row => toCursor(row.created_at, row.id));
  const ids = page.items.map(row => row.id);
  return { ...page, items: await readPosts(me, ids) };
}

export function getPost(me: Actor, id: string): Promise<Post> {
  return readPosts(me, [id]).then(firstOrNotFound);
}

/** Refuses a post that the member may not see, without reading all that hangs from it. */
export function findPost(me: Actor, id: string): Promise<Pick<Post, 'author_id' | 'kind'>> {
  return me.db
    .select({ author_id: posts.author_id, kind: posts.kind })
    .from(posts)
    .where(eq(posts.id, id))
    .then(firstOrNotFound);
}

function newestPosts(
  me: Actor,
  { authors, filter, perAuthor, limit }: Search,
): Promise<Pick<Post, 'id' | 'author_id' | 'created_at'>[]> {
  const theirs = me.db
    .select({ id: posts.id, author_id: posts.author_id, created_at: posts.created_at })
    .from(posts)
    .where(and(eq(posts.author_id, sql`authors.id`), filter))
    .orderBy(...NEWEST_FIRST)
    .limit(perAuthor)
    .as('theirs');

  return me.db
    .select({ id: theirs.id, author_id: theirs.author_id, created_at: theirs.created_at })
    .from(sql`(${authors}) as authors (id)`)
    .crossJoinLateral(theirs)
    .orderBy(desc(theirs.created_at), desc(theirs.id))
    .limit(limit);
}

/** Two queries, however many posts there are. */
export async function readPosts(me: Actor, ids: string[]): Promise<Post[]> {
  const rows = await me.prepared(postsWithIds).execute({ ids });
  const files = await me.prepared(filesOfPosts).execute({ ids });

  return rows.map(post => ({
    ...post,
    media: files.filter(({ post_id }) => post_id === post.id).map(({ file }) => file),
  }));
}

function postsWithIds(db: Queries): Prepared<Omit<Post, 'media'>> {
  const itsLikes = eq(reactions.post_id, posts.id);
  const itsViews = eq(updateViews.post_id, posts.id);
  const forAuthor = (count: SQL): SQL<number | null> =>
    sql`case when ${posts.author_id} = ${ME} then ${count}::int end`;

  return db
    .select({
      ...getTableColumns(posts),
      author: publicProfile,
      like_count: db.$count(reactions, itsLikes),
      comment_count: db.$count(comments, eq(comments.post_id, posts.id)),
      view_count: forAuthor(db.$count(updateViews, itsViews)),
      liked: sql<boolean>`exists (
        select from ${reactions} where ${itsLikes} and ${reactions.profile_id} = ${ME})`,
      viewed: sql<boolean>`exists (
        select from ${updateViews} where ${itsViews} and ${updateViews.viewer_id} = ${ME})`,
    })
    .from(posts)
    .innerJoin(profiles, eq(profiles.id, posts.author_id))
    .where(isAnyOfPlaceholder(posts.id, 'ids'))
    .orderBy(...NEWEST_FIRST)
    .prepare('posts_by_id');
}

function filesOfPosts(db: Queries): Prepared<{ post_id: string; file: Attachment }> {
  return db
    .select({ post_id: postFiles.post_id, file: attachmentFields })
    .from(postFiles)
    .innerJoin(attachments, eq(attachments.id, postFiles.attachment_id))
    .where(isAnyOfPlaceholder(postFiles.post_id, 'ids'))
    .orderBy(postFiles.position)
    .prepare('files_of_posts');
}
