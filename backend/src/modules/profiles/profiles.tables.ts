import { getTableColumns, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { attachments } from '../media/media.tables';

export const UNIQUE_HANDLE = 'profiles_handle_unique';

export const profileRole = pgEnum('profile_role', ['member', 'moderator']);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey(),
    handle: text().notNull(),
    display_name: text().notNull(),
    avatar_id: uuid().references(() => attachments.id),
    avatar_url: text(),
    bio: text().notNull().default(''),
    birth_date: date().notNull(),
    role: profileRole().notNull().default('member'),
    last_seen: instant(),
    show_last_seen: boolean().notNull().default(true),
    findable_by_number: boolean().notNull().default(true),
    cycle_tracking: boolean().notNull().default(false),
    health_cleared_at: instant(),
    created_at: instant().notNull().default(NOW),
    /** The row is then blank, and stays only as the sender of the member's messages. */
    is_deleted: boolean().notNull().default(false),
  },
  table => [
    // The operator class lets the same index serve a search by the start of a handle.
    uniqueIndex(UNIQUE_HANDLE).on(table.handle.op('text_pattern_ops')),
    index().on(table.avatar_id),
    index('profiles_moderators_index')
      .on(table.id)
      .where(sql`${table.role} = 'moderator'`),
    check('profiles_handle_lower_case', sql`${table.handle} = lower(${table.handle})`),
    pgPolicy('members find each other', {
      for: 'select',
      to: memberRole,
      using: sql`${ME} is not null`,
    }),
    pgPolicy('a member creates their own', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${table.id} = ${ME} and ${table.role} = 'member'`,
    }),
    pgPolicy('a member edits their own', {
      for: 'update',
      to: memberRole,
      using: sql`${table.id} = ${ME} and not ${table.is_deleted}`,
    }),
  ],
);

export const ownProfileFields = omit(getTableColumns(profiles), ['avatar_id', 'is_deleted']);

export const avatarAccess = pgPolicy('whoever sees a profile sees its avatar', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${profiles} where ${profiles.avatar_id} = ${attachments.id})`,
}).link(attachments);
