import { TRADITIONS } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { integer, pgEnum, pgPolicy, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { memberRole } from '../../db/policies';
import { attachments } from '../media/media.tables';

export const tradition = pgEnum('tradition', TRADITIONS);

export const devotionals = pgTable(
  'devotionals',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    tradition: tradition(),
    attachment_id: uuid()
      .notNull()
      .unique()
      .references(() => attachments.id),
  },
  () => [pgPolicy('members see them all', { for: 'select', to: memberRole, using: sql`true` })],
);

export const recordingAccess = pgPolicy('members hear every devotional', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${devotionals} where ${devotionals.attachment_id} = ${attachments.id})`,
}).link(attachments);

/** The operator's verses, which replace a tradition's bundled ones. */
export const verses = pgTable(
  'verses',
  {
    tradition: tradition().notNull(),
    /** Its place in the imported file, from 0. */
    position: integer().notNull(),
    reference: text().notNull(),
    reference_hi: text(),
    original: text(),
    transliteration: text(),
    meaning: text().notNull(),
    meaning_hi: text(),
    credit: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tradition, table.position] }),
    pgPolicy('members see them all', { for: 'select', to: memberRole, using: sql`true` }),
  ],
);
