import type { PriceResult } from '@tapri/contract';
import { desc, inArray, sql, type SQL } from 'drizzle-orm';
import { range, uniqBy, without } from 'es-toolkit';

import type { Actor } from '../../actor';
import { offers, products } from './prices.tables';
import { guessesFor } from './spelling.service';
import { isNumber, wordsOf } from './words';

const MAX_PRODUCTS = 20;
const SHORTEST_PART = 3;
const FILLER_WORDS = ['and', 'for', 'in', 'of', 'the', 'with'];
const SHOPPING_TALK = /\b(best|buy|cheap|cheapest|online|prices?|in india)\b/gi;

/** The best matching products, each with one offer a store, cheapest first. */
export async function searchPrices(me: Actor, search: string): Promise<PriceResult[]> {
  const words = without(wordsOf(search.replace(SHOPPING_TALK, ' ')), ...FILLER_WORDS);
  if (words.length === 0) return [];

  const productIds = await findProducts(me, words);
  const results = await me.db
    .select({
      product_id: products.id,
      product_title: products.title,
      store: offers.store,
      title: offers.title,
      price_inr: offers.price_inr,
      url: offers.url,
      checked_at: offers.checked_at,
    })
    .from(products)
    .innerJoin(offers, sql`${offers.id} = any(${products.offer_ids})`)
    .where(inArray(products.id, productIds))
    .orderBy(offers.price_inr, offers.store);

  return productIds.flatMap(id =>
    uniqBy(
      results.filter(result => result.product_id === id),
      result => result.store,
    ),
  );
}

/** Products with the very words come first, then those in more stores, then the plainer titles. */
async function findProducts(me: Actor, words: string[]): Promise<string[]> {
  const terms: string[] = [];

  for (const [index, word] of words.entries()) {
    // A number is never corrected: an iPhone 14 is not a misspelt iPhone 15.
    const others = isNumber(word)
      ? []
      : [...otherForms(word, words[index - 1], words[index + 1]), ...(await guessesFor(me, word))];

    terms.push(`(${[word, ...others].join(' | ')})`);
  }

  const found = await me.db
    .select({ id: products.id })
    .from(products)
    .where(hasAll(terms))
    .orderBy(
      desc(hasAll(words)),
      desc(products.store_count),
      sql`octet_length(${products.title})`,
      products.id,
    )
    .limit(MAX_PRODUCTS);

  return found.map(product => product.id);
}

/** The word as a plural or singular, joined to a neighbour ("ear buds"), and split ("powerbank"). */
function otherForms(word: string, before = '', after = ''): string[] {
  const joined = [before + word, word + after]
    .filter(pair => pair !== word)
    .flatMap(pair => [pair, pluralOrSingular(pair)]);
  if (word.length < SHORTEST_PART) return joined;

  const split = range(SHORTEST_PART, word.length - SHORTEST_PART + 1).map(
    cut => `${word.slice(0, cut)} & ${word.slice(cut)}`,
  );

  return [pluralOrSingular(word), ...joined, ...split];
}

function pluralOrSingular(word: string): string {
  return word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
}

// `wordsOf` leaves only letters and numbers, so nothing that a member types is tsquery syntax.
function hasAll(terms: string[]): SQL {
  return sql`${products.words} @@ ${terms.join(' & ')}::tsquery`;
}
