import { sql } from 'drizzle-orm';
import { boolean, integer, pgPolicy, pgTable, text } from 'drizzle-orm/pg-core';

import { memberRole } from '../../db/policies';

export const tiles = pgTable(
  'tiles',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    icon: text().notNull(),
    route: text().notNull(),
    order: integer().notNull(),
    enabled: boolean().notNull().default(true),
  },
  table => [
    pgPolicy('members see the enabled ones', {
      for: 'select',
      to: memberRole,
      using: sql`${table.enabled}`,
    }),
  ],
);
