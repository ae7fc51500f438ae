import { sql } from 'drizzle-orm';
import { boolean, index, pgPolicy, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { memberRole } from '../../db/policies';
import { conversations, members } from '../conversations/conversations.tables';
import { profiles } from '../profiles/profiles.tables';

// Someone who holds a link reaches these only through `invited_group` and `join_group`.

export const groupInvites = pgTable(
  'group_invites',
  {
    conversation_id: uuid()
      .primaryKey()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    code: text().notNull().unique(),
    needs_approval: boolean().notNull().default(false),
  },
  table => [
    pgPolicy('only its admins', { to: memberRole, using: sql`is_admin(${table.conversation_id})` }),
  ],
);

const outsiderColumns = {
  conversation_id: uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  profile_id: uuid()
    .notNull()
    .references(() => profiles.id),
  created_at: instant().notNull().default(NOW),
};

export const joinRequests = pgTable('join_requests', outsiderColumns, table => [
  primaryKey({ columns: [table.conversation_id, table.profile_id] }),
  index().on(table.profile_id),
  pgPolicy('only its admins', { to: memberRole, using: sql`is_admin(${table.conversation_id})` }),
]);

/** Whom an admin removed. No link lets them back in. */
export const groupRemovals = pgTable('group_removals', outsiderColumns, table => [
  primaryKey({ columns: [table.conversation_id, table.profile_id] }),
  index().on(table.profile_id),
  pgPolicy('only its admins', { to: memberRole, using: sql`is_admin(${table.conversation_id})` }),
]);

export const approvalAccess = pgPolicy('an admin lets in someone who asked', {
  for: 'insert',
  to: memberRole,
  withCheck: sql`exists (
    select from ${joinRequests}
    where ${joinRequests.conversation_id} = ${members.conversation_id}
      and ${joinRequests.profile_id} = ${members.profile_id})`,
}).link(members);
