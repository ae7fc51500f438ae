import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';

// These tables have no policy and no grant: only the owning connection reads them.

/** An account's id is also the id of its profile, once it has one. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  identifier: text().notNull().unique(),
  created_at: instant().notNull().default(NOW),
  terms_version: text(),
  terms_accepted_at: instant(),
}).enableRLS();

export const signInCodes = pgTable('sign_in_codes', {
  identifier: text().primaryKey(),
  code_hash: text().notNull(),
  expires_at: instant().notNull(),
  wrong_tries: smallint().notNull().default(0),
  locked_until: instant(),
}).enableRLS();

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    account_id: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    token_hash: text().notNull().unique(),
    device_name: text(),
    /** Of the identifier, code and attempt id that started it. */
    attempt_hash: text().unique(),
    created_at: instant().notNull().default(NOW),
  },
  table => [index().on(table.account_id)],
).enableRLS();
