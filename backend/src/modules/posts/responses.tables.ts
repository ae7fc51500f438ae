import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole, seesOneOf } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';
import { posts, seesPost, wrotePost } from './posts.tables';

const CASCADE = { onDelete: 'cascade' } as const;

export function isNotBlocked(profileId: Column): SQL {
  return sql`${profileId} not in (select ids_blocked_with())`;
}

export const reactions = pgTable(
  'reactions',
  {
    post_id: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id, CASCADE),
    created_at: instant().notNull().default(NOW),
  },
  ({ post_id, profile_id }) => [
    primaryKey({ columns: [post_id, profile_id] }),
    index().on(profile_id),
    pgPolicy('seen with the post, except across a block', {
      for: 'select',
      to: memberRole,
      using: sql`${seesPost(post_id)} and ${isNotBlocked(profile_id)}`,
    }),
    pgPolicy('whoever sees the post likes it', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${profile_id} = ${ME} and ${seesPost(post_id)}`,
    }),
    pgPolicy('a member takes back their own', {
      for: 'delete',
      to: memberRole,
      using: sql`${profile_id} = ${ME}`,
    }),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    post_id: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    author_id: uuid()
      .notNull()
      .references(() => profiles.id, CASCADE),
    client_id: uuid().notNull().defaultRandom(),
    body: text().notNull(),
    reply_to_id: uuid().references((): AnyPgColumn => comments.id, { onDelete: 'set null' }),
    hidden: boolean().notNull().default(false),
    created_at: instant().notNull().default(NOW),
  },
  ({ post_id, author_id, client_id, reply_to_id, hidden, created_at }) => [
    index().on(reply_to_id),
    index().on(post_id, created_at),
    uniqueIndex().on(author_id, client_id),
    pgPolicy('seen with the post, except across a block', {
      for: 'select',
      to: memberRole,
      using: sql`not ${hidden} and ${seesPost(post_id)} and ${isNotBlocked(author_id)}`,
    }),
    pgPolicy('whoever sees the post comments on it', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${author_id} = ${ME} and ${seesPost(post_id)}`,
    }),
    pgPolicy('its author or the author of the post deletes it', {
      for: 'delete',
      to: memberRole,
      using: sql`${author_id} = ${ME} or ${wrotePost(post_id)}`,
    }),
  ],
);

export function seesComment(commentId: Column): SQL {
  return seesOneOf(comments, sql`${comments.id} = ${commentId}`);
}

export function wroteComment(commentId: Column): SQL {
  return sql`exists (select from ${comments} where ${comments.id} = ${commentId} and ${comments.author_id} = ${ME})`;
}

export const commentMentions = pgTable(
  'comment_mentions',
  {
    comment_id: uuid()
      .notNull()
      .references(() => comments.id, CASCADE),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id, CASCADE),
    /** How the comment's body names them. */
    handle: text().notNull(),
  },
  ({ comment_id, profile_id }) => [
    primaryKey({ columns: [comment_id, profile_id] }),
    index().on(profile_id),
    pgPolicy('seen with the comment', {
      for: 'select',
      to: memberRole,
      using: seesComment(comment_id),
    }),
    pgPolicy('the author of the comment adds it', {
      for: 'insert',
      to: memberRole,
      withCheck: wroteComment(comment_id),
    }),
  ],
);

export const updateViews = pgTable(
  'update_views',
  {
    post_id: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    viewer_id: uuid()
      .notNull()
      .references(() => profiles.id, CASCADE),
    viewed_at: instant().notNull().default(NOW),
  },
  ({ post_id, viewer_id }) => [
    primaryKey({ columns: [post_id, viewer_id] }),
    index().on(viewer_id),
    pgPolicy('only the viewer and the author see it', {
      for: 'select',
      to: memberRole,
      using: sql`${viewer_id} = ${ME} or (${wrotePost(post_id)} and ${isNotBlocked(viewer_id)})`,
    }),
    pgPolicy('whoever sees the post views it', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${viewer_id} = ${ME} and ${seesPost(post_id)}`,
    }),
  ],
);
