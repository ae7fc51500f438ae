import { sql } from 'drizzle-orm';
import { index, integer, pgPolicy, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { conversations, members } from '../conversations/conversations.tables';
import { profiles } from '../profiles/profiles.tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    sender_id: uuid()
      .notNull()
      .references(() => profiles.id),
    client_id: uuid().notNull(),
    body: text(),
    sent_at: instant().notNull(),
    /** The conversation's revision when this message last changed. */
    revision: integer().notNull(),
  },
  table => [
    uniqueIndex().on(table.sender_id, table.client_id),
    index().on(table.conversation_id, table.sent_at),
    index().on(table.conversation_id, table.revision),
    pgPolicy('members read from their joining on', {
      for: 'select',
      to: memberRole,
      using: sql`exists (
        select from ${members}
        where ${members.conversation_id} = ${table.conversation_id}
          and ${members.profile_id} = ${ME}
          and ${members.joined_at} <= ${table.sent_at})`,
    }),
    pgPolicy('members write in their own name', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${table.sender_id} = ${ME} and is_member(${table.conversation_id})`,
    }),
  ],
);
