import type { Translated } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { jsonb, pgPolicy, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { memberRole } from '../../db/policies';

/** The operator's notices. */
export const bulletins = pgTable(
  'bulletins',
  {
    id: uuid().primaryKey().defaultRandom(),
    text: jsonb().$type<Translated>().notNull(),
    created_at: instant().notNull().default(NOW),
    expires_at: instant().notNull(),
  },
  table => [
    pgPolicy('members see it while it lasts', {
      for: 'select',
      to: memberRole,
      using: sql`${table.expires_at} > now()`,
    }),
  ],
);
