import { desc, eq, like, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { productWords } from './prices.tables';

const MAX_GUESSES = 8;
const SHORTEST_WITH_ONE_SLIP = 4;
const SHORTEST_WITH_MORE_SLIPS = 7;
const MIN_SIMILARITY = 0.4;

// Sellers misspell too, so a word that is in the dictionary may still be a typo.
const FAR_MORE_COMMON = 50;

/** The words of product titles that a misspelt or unfinished word may stand for. */
export async function guessesFor(me: Actor, typed: string): Promise<string[]> {
  const { word, product_count } = productWords;

  const candidates = await me.db
    .select({ word, product_count })
    .from(productWords)
    .where(sql`${isClose(typed)} or ${isSimilar(typed)}`)
    .orderBy(desc(eq(word, typed)), desc(isClose(typed)), desc(product_count), word)
    .limit(MAX_GUESSES);

  const countAsTyped = candidates.find(candidate => candidate.word === typed)?.product_count ?? 0;

  const guesses = candidates
    .filter(candidate => candidate.product_count > countAsTyped * FAR_MORE_COMMON)
    .map(candidate => candidate.word);

  // People seldom get the first letter wrong: "ipone" is an iPhone, not just any phone.
  const likelier = guesses.filter(guess => guess[0] === typed[0]);
  return likelier.length > 0 ? likelier : guesses;
}

/** Starts with what was typed, or differs by one letter missing, extra, wrong or out of place. */
function isClose(typed: string): SQL {
  const startsSo = like(productWords.word, `${typed}%`);
  if (typed.length < SHORTEST_WITH_ONE_SLIP) return startsSo;

  return sql`(${startsSo} or ${productWords.slips} && slips_of(${typed}))`;
}

function isSimilar(typed: string): SQL {
  if (typed.length < SHORTEST_WITH_MORE_SLIPS) return sql`false`;

  return sql`(${productWords.word} % ${typed}
    and similarity(${productWords.word}, ${typed}) >= ${MIN_SIMILARITY}::real
    and abs(length(${productWords.word}) - ${typed.length}) <= 2)`;
}
