import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { messages } from '../messages/messages.tables';
import { profiles } from '../profiles/profiles.tables';

export const stars = pgTable(
  'stars',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    message_id: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    created_at: instant().notNull().default(NOW),
  },
  table => [
    primaryKey({ columns: [table.message_id, table.profile_id] }),
    index().on(table.profile_id, table.created_at),
    pgPolicy('only its owner', { to: memberRole, using: sql`${table.profile_id} = ${ME}` }),
  ],
);
