import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Counts that start again at midnight in India. The table has no policy and no grant. */
export const dailyCounts = pgTable(
  'daily_counts',
  {
    day: date().notNull(),
    name: text().$type<'texts' | 'active members'>().notNull(),
    /** The keyed hash of a number or an address. Empty for the whole server's count. */
    key: text().notNull().default(''),
    count: integer().notNull(),
  },
  ({ day, name, key }) => [primaryKey({ columns: [day, name, key] })],
).enableRLS();
