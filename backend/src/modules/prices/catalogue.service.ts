import { sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Queries } from '../../db/database';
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

    await groupIntoProducts(db);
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

/** By barcode. An offer without one goes by its title, and joins that title's only barcode. */
async function groupIntoProducts(db: Queries): Promise<void> {
  await db.delete(products);
  await db.execute(sql`
    with only_barcodes as (
      select words, min(gtin) as gtin from ${offers} group by words having min(gtin) = max(gtin)
    )
    insert into ${products} (id, title, words, store_count, offer_ids)
    select coalesce(offer.gtin, only_barcodes.gtin, md5(words)),
           (array_agg(title order by length(title), title))[1],
           array_to_tsvector(string_to_array(string_agg(words, ' '), ' ')),
           count(distinct store),
           array_agg(id)
    from ${offers} as offer left join only_barcodes using (words)
    group by 1`);
}

async function collectWords(db: Queries): Promise<void> {
  await db.delete(productWords);
  await db.execute(sql`
    insert into ${productWords} (word, product_count)
    select word, ndoc from ts_stat('select words from products') where word !~ '^[0-9]'`);
}
