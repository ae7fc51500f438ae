import { sql } from 'drizzle-orm';
import { check, index, pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

export const blocks = pgTable(
  'blocks',
  {
    blocker_id: uuid()
      .notNull()
      .references(() => profiles.id),
    blocked_id: uuid()
      .notNull()
      .references(() => profiles.id),
    created_at: instant().notNull().default(NOW),
  },
  table => [
    primaryKey({ columns: [table.blocker_id, table.blocked_id] }),
    index().on(table.blocked_id),
    check('blocks_someone_else', sql`${table.blocker_id} <> ${table.blocked_id}`),
    pgPolicy('only the blocker sees, sets and lifts it', {
      to: memberRole,
      using: sql`${table.blocker_id} = ${ME}`,
    }),
  ],
);
