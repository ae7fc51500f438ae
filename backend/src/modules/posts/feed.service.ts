import type { Attachment, FeedQuery, List, Post } from '@tapri/contract';
import { and, desc, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { olderThanPlaceholder, placeholdersOf, toCursor, type Cursor } from '../../db/cursor';
import type { Prepared, Queries, Query } from '../../db/database';
import { ME } from '../../db/policies';
import { firstOrNotFound, isAnyOf, isAnyOfPlaceholder, pageOf } from '../../db/rows';
import { attachmentFields } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { postFiles, posts } from './posts.tables';
import { comments, reactions, updateViews } from './responses.tables';

type Found = Pick<Post, 'id' | 'author_id' | 'created_at'>;
type Outline = Pick<Post, 'id' | 'kind' | 'author_id' | 'media'>;

// The rings are sorted on the phone, so a whole day of Updates comes at once.
const PAGE_SIZES = { moment: 20, clip: 20, update: 500 };

const NEWEST_FIRST = [desc(posts.created_at), desc(posts.id)];
const LIMIT = sql.placeholder('limit');

/** Works author by author through the index, so strangers' posts cost nothing. */
export async function listFeed(
  me: Actor,
  { kind, author_id }: FeedQuery,
  cursor?: Cursor,
): Promise<List<Post>> {
  const size = PAGE_SIZES[kind];
  const search = { kind, limit: size + 1, ...placeholdersOf(cursor) };

  // A page of 20 can only come from the 20 people who posted last, however many friends there are.
  const authors = author_id
    ? [author_id]
    : (await me.prepared(latestOfEachFriend).execute(search)).map(post => post.author_id);
  const rows = await me.prepared(newestOfAuthors).execute({ ...search, authors });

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

function latestOfEachFriend(db: Queries): Prepared<Found> {
  const everyone = sql`select friend_ids() union all select ${ME}`;

  return newestPosts(db, everyone, 1).prepare('latest_post_of_each_friend');
}

function newestOfAuthors(db: Queries): Prepared<Found> {
  const authors = sql`select unnest((select ${sql.placeholder('authors')}::uuid[]))`;

  return newestPosts(db, authors, LIMIT).prepare('newest_posts_of_authors');
}

function newestPosts(db: Queries, authors: SQL, perAuthor: number | Placeholder): Query<Found> {
  const theirs = db
    .select({ id: posts.id, author_id: posts.author_id, created_at: posts.created_at })
    .from(posts)
    .where(
      and(
        eq(posts.author_id, sql`authors.id`),
        eq(posts.kind, sql.placeholder('kind')),
        olderThanPlaceholder(posts.created_at, posts.id),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(perAuthor)
    .as('theirs');

  return db
    .select({ id: theirs.id, author_id: theirs.author_id, created_at: theirs.created_at })
    .from(sql`(${authors}) as authors (id)`)
    .crossJoinLateral(theirs)
    .orderBy(desc(theirs.created_at), desc(theirs.id))
    .limit(LIMIT);
}

/** Two queries, however many posts there are. */
export async function readPosts(me: Actor, ids: string[]): Promise<Post[]> {
  return withMedia(me, await me.prepared(postsWithIds).execute({ ids }));
}

/** Enough to name a post and show its picture, without counting its likes and comments. */
export async function readOutlines(me: Actor, ids: string[]): Promise<Outline[]> {
  const rows = await me.db
    .select({ id: posts.id, kind: posts.kind, author_id: posts.author_id })
    .from(posts)
    .where(isAnyOf(posts.id, ids));

  return withMedia(me, rows);
}

async function withMedia<Row extends Pick<Post, 'id'>>(
  me: Actor,
  rows: Row[],
): Promise<(Row & Pick<Post, 'media'>)[]> {
  const files = await me.prepared(filesOfPosts).execute({ ids: rows.map(row => row.id) });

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
