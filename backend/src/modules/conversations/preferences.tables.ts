import { sql } from 'drizzle-orm';
import { boolean, foreignKey, pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { ME, memberRole } from '../../db/policies';
import { members } from './conversations.tables';

/** Apart from `members`, whose rows everyone in the chat can read. A row goes with the membership. */
export const chatPreferences = pgTable(
  'chat_preferences',
  {
    profile_id: uuid().notNull(),
    conversation_id: uuid().notNull(),
    pinned: boolean().notNull().default(false),
    muted: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
  },
  ({ profile_id, conversation_id }) => [
    primaryKey({ columns: [profile_id, conversation_id] }),
    foreignKey({
      name: 'chat_preferences_membership_fk',
      columns: [conversation_id, profile_id],
      foreignColumns: [members.conversation_id, members.profile_id],
    }).onDelete('cascade'),
    pgPolicy('only its owner', { to: memberRole, using: sql`${profile_id} = ${ME}` }),
  ],
);
