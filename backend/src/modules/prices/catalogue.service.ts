import { sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Queries } from '../../db/database';
import { groupIntoProducts } from './matching/products';
import { offers, products, productWords } from './prices.tables';
import { wordsOf } from './words';

const BATCH_SIZE = 10_000;

export type NewOffer = Pick<typeof offers.$inferSelect, 'title' | 'gtin' | 'price_inr' | 'url'>;

/** Swaps all of a store's offers in one transaction. Members search the old ones until it ends. */
export async function replaceOffers(
  owner: Queries,
  store: string,
  newOffers: NewOffer[],
  onProgress?: (saved: number) => void,
): Promise<void> {
  await owner.transaction(async db => {
    // Two imports at once would each group the offers without the other's.
    await db.execute(sql`lock table ${offers} in exclusive mode`);
    await db.delete(offers).where(isStore(store));

    for (const [index, batch] of chunk(newOffers, BATCH_SIZE).entries()) {
      await insertOffers(db, store, batch);
      onProgress?.(index * BATCH_SIZE + batch.length);
    }

    await rebuildProducts(db);
    await collectWords(db);
  });

  // Until a vacuum, searches wade through the replaced rows and the indexes' unsorted entries.
  await owner.execute(sql`vacuum analyze ${offers}, ${products}, ${productWords}`);
}

export function isStore(name: string): SQL {
  return sql`lower(${offers.store}) = lower(${name})`;
}

// One JSON parameter, because the query builder is slow over tens of thousands of values.
async function insertOffers(db: Queries, store: string, batch: NewOffer[]): Promise<void> {
  const rows = batch.map(offer => ({ ...offer, words: wordsOf(offer.title).join(' ') }));

  await db.execute(sql`
    insert into ${offers} (store, title, words, gtin, price_inr, url)
    select ${store}, title, words, gtin, price_inr, url
    from json_populate_recordset(null::${offers}, ${JSON.stringify(rows)})`);
}

async function rebuildProducts(db: Queries): Promise<void> {
  const { id, store, title, words, gtin, price_inr } = offers;
  const all = await db
    .select({ id, store, title, words, gtin, price_inr })
    .from(offers)
    .orderBy(id);

  await db.delete(products);
  for (const batch of chunk(groupIntoProducts(all), BATCH_SIZE)) {
    await db.execute(sql`
      insert into ${products}
      select * from json_populate_recordset(null::${products}, ${JSON.stringify(batch)})`);
  }
}

async function collectWords(db: Queries): Promise<void> {
  await db.delete(productWords);
  await db.execute(sql`
    insert into ${productWords} (word, product_count)
    select word, ndoc from ts_stat('select words from products') where word !~ '^[0-9]'`);
}
