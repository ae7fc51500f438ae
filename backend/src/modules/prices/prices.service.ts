import type { PriceComparison, PriceResult } from '@tapri/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { range, uniqBy, without } from 'es-toolkit';

import type { Actor } from '../../actor';
import { wholeList } from '../../db/rows';
import { readBudget, type Budget } from './budget';
import { colourIn } from './matching/details';
import { kindNamed, nameIn, type Kind } from './matching/kinds';
import { offers, products } from './prices.tables';
import { guessesFor } from './spelling.service';
import { isNumber } from './words';

const MAX_PRODUCTS = 20;
const SHORTEST_PART = 3;
const FILLER_WORDS = ['and', 'for', 'in', 'of', 'the', 'with'];
const SHOPPING_TALK = /\b(best|buy|cheap|cheapest|online|prices?|in india)\b/gi;

interface Search {
  words: string[];
  budget: Budget;
  /** The kind of thing that the words ask for, if they name one. */
  kind?: Kind;
}

/** The best matching products, each with one offer a store, cheapest first. */
export async function searchPrices(me: Actor, text: string): Promise<PriceComparison> {
  const { budget, words } = readBudget(text.replace(SHOPPING_TALK, ' '));
  const search = { words: without(words, ...FILLER_WORDS), budget, kind: kindNamed(nameIn(text)) };

  const results = await offersFor(me, await findProducts(me, search));

  return { ...wholeList(results), is_catalogue_empty: results.length === 0 && (await isEmpty(me)) };
}

async function isEmpty(me: Actor): Promise<boolean> {
  const some = await me.db.select({ id: products.id }).from(products).limit(1);

  return some.length === 0;
}

async function offersFor(me: Actor, productIds: string[]): Promise<PriceResult[]> {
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
    ).map(result => ({ ...result, colour: colourIn(result.title) })),
  );
}

async function findProducts(me: Actor, { words, budget, kind }: Search): Promise<string[]> {
  const terms = await termsFor(me, words);
  const price = products.lowest_price_inr;
  const isWanted = and(
    words.length > 0 ? hasAll(terms) : undefined,
    budget.least === undefined ? undefined : sql`${price} >= ${budget.least}::numeric`,
    budget.most === undefined ? undefined : sql`${price} <= ${budget.most}::numeric`,
  );
  if (!isWanted) return [];

  const found = await me.db
    .select({ id: products.id })
    .from(products)
    .where(isWanted)
    .orderBy(
      desc(eq(products.kind, kind ?? '')),
      desc(hasAll(terms.map(inName))),
      desc(hasAll(words)),
      eq(products.kind, 'accessory'),
      desc(products.store_count),
      sql`octet_length(${products.title})`,
      products.id,
    )
    .limit(MAX_PRODUCTS);

  return found.map(product => product.id);
}

/** For each word, a query that matches it or anything that it may stand for. */
async function termsFor(me: Actor, words: string[]): Promise<string[]> {
  const terms: string[] = [];

  for (const [index, word] of words.entries()) {
    // A number is never corrected: an iPhone 14 is not a misspelt iPhone 15.
    const others = isNumber(word)
      ? []
      : [...otherForms(word, words[index - 1], words[index + 1]), ...(await guessesFor(me, word))];

    terms.push(`(${[word, ...others].join(' | ')})`);
  }

  return terms;
}

/** "Camera" names a camera, and only describes a phone. Sizes and numbers may stand anywhere. */
function inName(term: string): string {
  return /^\((\d|[gt]b\b)/.test(term) ? term : term.replace(/[^\s()|&]+/g, '$&:A');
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
