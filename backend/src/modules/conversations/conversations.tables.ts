import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole, MY_FRIENDS } from '../../db/policies';
import { attachments } from '../media/media.tables';
import { profiles } from '../profiles/profiles.tables';

export const conversationKind = pgEnum('conversation_kind', ['direct', 'group']);
export const conversationRole = pgEnum('conversation_role', ['admin', 'member']);

/** Nobody joins or leaves a direct chat, so its own row answers without a lookup. */
function includesMe({ id, pair }: { id: Column; pair: Column }): SQL {
  return sql`${ME} = any(${pair}) or is_member(${id})`;
}

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: conversationKind().notNull(),
    title: text(),
    description: text(),
    avatar_id: uuid().references(() => attachments.id),
    avatar_url: text(),
    /** A direct chat's two member ids, sorted, so that a pair cannot have a second one. */
    pair: uuid().array().unique(),
    created_by: uuid()
      .notNull()
      .references(() => profiles.id),
    created_at: instant().notNull().default(NOW),
    /** When the newest message was sent. */
    active_at: instant().notNull().default(NOW),
    revision: integer().notNull().default(0),
    /** The latest pin first. Each reader looks them up under their own access. */
    pinned_ids: uuid().array().notNull().default([]),
  },
  table => [
    index()
      .on(table.avatar_id)
      .where(sql`${table.avatar_id} is not null`),
    pgPolicy('its members see it', {
      for: 'select',
      to: memberRole,
      using: includesMe(table),
    }),
    pgPolicy('a member starts one in their own name', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${table.created_by} = ${ME}`,
    }),
    pgPolicy('its members change it', {
      for: 'update',
      to: memberRole,
      using: includesMe(table),
    }),
  ],
);

export const groupPhotoAccess = pgPolicy('whoever sees a group sees its photo', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${conversations} where ${conversations.avatar_id} = ${attachments.id})`,
}).link(attachments);

export const members = pgTable(
  'members',
  {
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    role: conversationRole().notNull().default('member'),
    joined_at: instant().notNull().default(NOW),
    last_delivered_at: instant(),
    last_read_at: instant(),
    /** The id of the transaction that last moved a mark, by which a catch-up finds it. */
    marked_in: bigint({ mode: 'number' }),
    /** A copy of the chat from before this revision is no longer what this member may see. */
    restart_revision: integer().notNull().default(0),
  },
  ({ conversation_id, profile_id }) => [
    primaryKey({ columns: [conversation_id, profile_id] }),
    // With the profile alone, the planner walks all of a member's chats for each message read.
    index().on(profile_id, conversation_id),
    pgPolicy('members see each other', {
      for: 'select',
      to: memberRole,
      using: sql`${profile_id} = ${ME} or ${conversation_id} in (select conversation_ids())`,
    }),
    pgPolicy('the founder adds friends', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`is_founding(${conversation_id}) and (${profile_id} = ${ME} or ${profile_id} in ${MY_FRIENDS})`,
    }),
    pgPolicy('an admin adds friends', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`is_admin(${conversation_id}) and ${profile_id} in ${MY_FRIENDS}`,
    }),
    pgPolicy('a member leaves, or an admin removes them', {
      for: 'delete',
      to: memberRole,
      using: sql`${profile_id} = ${ME} or is_admin(${conversation_id})`,
    }),
    pgPolicy('a member moves their own marks', {
      for: 'update',
      to: memberRole,
      using: sql`${profile_id} = ${ME}`,
    }),
  ],
);
