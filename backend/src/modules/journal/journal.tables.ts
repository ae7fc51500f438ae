import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { memberRole } from '../../db/policies';

/** Says which of the journal's entries this database has been through. */
export const journalEntries = pgTable(
  'journal_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    created_at: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** The kind and its ids, until the store has them. */
    unsaved: text().array(),
  },
  table => [
    index().on(table.created_at),
    index('journal_entries_unsaved_index')
      .on(table.id)
      .where(sql`${table.unsaved} is not null`),
    pgPolicy('a member adds entries, and reads none', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`true`,
    }),
  ],
);
