import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

/** Has one row. It is unlogged, so PostgreSQL empties it whenever it recovers from files. */
export const epochs = pgTable('epochs', {
  is_current: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
}).enableRLS();
