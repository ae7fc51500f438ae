import { sql } from 'drizzle-orm';
import { pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

/** The client ids of posts and comments that were cancelled, perhaps while on their way. */
export const withdrawals = pgTable(
  'withdrawals',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    client_id: uuid().notNull(),
    created_at: instant().notNull().default(NOW),
  },
  table => [
    primaryKey({ columns: [table.profile_id, table.client_id] }),
    pgPolicy('only its owner', { to: memberRole, using: sql`${table.profile_id} = ${ME}` }),
  ],
);
