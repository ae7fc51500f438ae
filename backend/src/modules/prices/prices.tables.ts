import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  integer,
  pgPolicy,
  pgTable,
  text,
  type PgPolicy,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { memberRole } from '../../db/policies';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// Keep this a plain `true`: under a real condition PostgreSQL would not use the GIN indexes.
function readableByMembers(): PgPolicy {
  return pgPolicy('members see them all', { for: 'select', to: memberRole, using: sql`true` });
}

export const offers = pgTable(
  'offers',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    store: text().notNull(),
    title: text().notNull(),
    /** The title as `wordsOf` reads it, joined by spaces. */
    words: text().notNull(),
    gtin: text(),
    price_inr: integer().notNull(),
    url: text().notNull(),
    checked_at: instant().notNull().default(NOW),
  },
  () => [readableByMembers()],
);

/** Offers for the same thing. Every import makes this table again from `offers`. */
export const products = pgTable(
  'products',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** Those of its name have the weight A. */
    words: tsvector().notNull(),
    kind: text().notNull().default('other'),
    lowest_price_inr: integer().notNull().default(0),
    store_count: integer().notNull(),
    offer_ids: bigint({ mode: 'number' }).array().notNull(),
  },
  table => [index().using('gin', table.words), readableByMembers()],
);

/** The dictionary that corrects typos. Every import makes it again from `products`. */
export const productWords = pgTable(
  'product_words',
  {
    word: text().primaryKey(),
    product_count: integer().notNull(),
    slips: text()
      .array()
      .generatedAlwaysAs(sql`slips_of(word)`),
  },
  table => [
    index().using('gin', table.word.op('gin_trgm_ops')),
    index().using('gin', table.slips),
    readableByMembers(),
  ],
);
