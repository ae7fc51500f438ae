import type { Audience, Canvas, PostKind } from '@tapri/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgPolicy,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole, MY_FRIENDS } from '../../db/policies';
import { attachments } from '../media/media.tables';
import { profiles } from '../profiles/profiles.tables';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    author_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    client_id: uuid().notNull().defaultRandom(),
    // Not an enum: under a policy, PostgreSQL does not search an index by one.
    kind: text().$type<PostKind>().notNull(),
    text: text(),
    audience: text().$type<Audience>().notNull().default('friends'),
    canvas: jsonb().$type<Canvas>(),
    media_urls: text().array().notNull().default([]),
    hidden: boolean().notNull().default(false),
    created_at: instant().notNull().default(NOW),
    edited_at: instant(),
    expires_at: instant(),
  },
  ({ id, author_id, client_id, kind, audience, hidden, created_at, expires_at }) => [
    uniqueIndex().on(client_id, author_id),
    // The last three columns let a feed check the policy without visiting the table.
    index('posts_feed_index').on(author_id, kind, created_at, id, hidden, expires_at, audience),
    index('posts_purge_index')
      .on(created_at)
      .where(sql`${expires_at} is not null`),
    check('posts_kind', sql`${kind} in ('moment', 'update', 'clip')`),
    check('posts_audience', sql`${audience} in ('friends', 'close_friends')`),
    pgPolicy('the author and their friends see it while it lasts', {
      for: 'select',
      to: memberRole,
      using: sql`not ${hidden} and coalesce(${expires_at} > now(), true)
        and (${author_id} = ${ME} or (${author_id} in ${MY_FRIENDS}
          and (${audience} = 'friends' or ${author_id} in (select ids_keeping_me_close()))))`,
    }),
    pgPolicy('a member posts in their own name', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${author_id} = ${ME}`,
    }),
    pgPolicy('the author edits it', {
      for: 'update',
      to: memberRole,
      using: sql`${author_id} = ${ME}`,
    }),
    pgPolicy('the author deletes it', {
      for: 'delete',
      to: memberRole,
      using: sql`${author_id} = ${ME}`,
    }),
  ],
);

export function seesPost(postId: Column): SQL {
  return sql`exists (select from ${posts} where ${posts.id} = ${postId})`;
}

export function wrotePost(postId: Column): SQL {
  return sql`exists (select from ${posts} where ${posts.id} = ${postId} and ${posts.author_id} = ${ME})`;
}

export const postFiles = pgTable(
  'post_files',
  {
    post_id: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    attachment_id: uuid()
      .notNull()
      .references(() => attachments.id),
  },
  ({ post_id, position, attachment_id }) => [
    primaryKey({ columns: [post_id, position] }),
    index().on(attachment_id),
    pgPolicy('seen with the post', { for: 'select', to: memberRole, using: seesPost(post_id) }),
    pgPolicy('the author adds it', {
      for: 'insert',
      to: memberRole,
      withCheck: wrotePost(post_id),
    }),
  ],
);

export const postFileAccess = pgPolicy('whoever sees a post sees its files', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${postFiles} where ${postFiles.attachment_id} = ${attachments.id})`,
}).link(attachments);
