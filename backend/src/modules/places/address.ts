import type { Point } from '@tapri/contract';
import { difference, range, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { kmBetween } from './geography';
import { namesOf, spellingOf, wordsOf, type ListedPlace } from './names';
import { addTo } from './termIndex';
import { TOWNS } from './towns';

const PIN_CODE_OR_COUNTRY = /\b\d{6}\b|,\s*india\b/gi;
const MAX_WORDS_OF_TOWN = 3;
const SAME_REGION_KM = 100;

// Nobody means anything else by the name of a town this large, wherever it stands in the text.
const FAMOUS_POPULATION = 500_000;
const SHORTEST_START = 4;
const SHORTEST_WITH_TYPO = 6;

/** Each is also the name of some small town, or the start of a large one's. */
const COMMON_WORDS = ['nagar', 'bazar', 'mall', 'mandi', 'ghat', 'wada', 'bagh', 'ganj', 'gate'];

/** Mysore Road leads to Mysuru, and is in Bengaluru. */
const NAMED_AFTER_ELSEWHERE = ['road', 'highway', 'expressway', 'marg', 'gate', 'house', 'bank'];

const FACILITIES = ['airport', 'railway', 'station', 'junction', 'bus', 'stand', 'city', 'cantt'];

// Delhi and Chandigarh are read as towns.
const STATES = difference(
  uniq(TOWNS.map(town => town.state)),
  TOWNS.map(town => town.name),
).map(name => ({ name, words: wordsOf(name) }));
const FAMOUS = TOWNS.filter(town => town.size >= FAMOUS_POPULATION).map(town => ({
  town,
  spellings: namesOf(town).map(spellingOf),
}));

const BY_SPELLING = new Map<string, ListedPlace[]>();
for (const town of TOWNS) {
  for (const name of namesOf(town)) addTo(BY_SPELLING, spellingOf(name), town);
}

export interface Address {
  /** Without the PIN code, the country and a state that follows other words. */
  words: string[];
  state?: string;
}

export interface TypedTown {
  town: ListedPlace;
  /** The words that say where in the town. */
  rest: string[];
}

export function readAddress(text: string): Address {
  const words = wordsOf(text.replace(PIN_CODE_OR_COUNTRY, ''));
  const state = STATES.find(each => words.join(' ').endsWith(` ${each.words.join(' ')}`));

  return state ? { words: words.slice(0, -state.words.length), state: state.name } : { words };
}

/** The town that ends the address, or else a famous one anywhere in it. */
export function townIn({ words, state }: Address, near?: Point): TypedTown | undefined {
  for (const end of range(words.length, 0, -1)) {
    for (const start of range(Math.max(0, end - MAX_WORDS_OF_TOWN), end)) {
      if (!canNameArea(words, start, end)) continue;

      const towns = (BY_SPELLING.get(words.slice(start, end).join('')) ?? [])
        .filter(town => !state || town.state === state)
        .filter(
          town =>
            end === words.length || town.size >= FAMOUS_POPULATION || isFacility(words.slice(end)),
        );
      const town = towns.find(each => near && kmBetween(each, near) < SAME_REGION_KM) ?? towns[0];

      if (town) return { town, rest: words.toSpliced(start, end - start) };
    }
  }

  return undefined;
}

/** The famous town that an unfinished or misspelt last word may stand for. */
export function guessTownIn({ words }: Address): TypedTown | undefined {
  const last = words.at(-1) ?? '';
  if (words.length < 2 || last.length < SHORTEST_START || COMMON_WORDS.includes(last)) {
    return undefined;
  }

  const guess = FAMOUS.find(({ spellings }) =>
    spellings.some(
      spelling =>
        spelling.startsWith(last) ||
        (last.length >= SHORTEST_WITH_TYPO && distance(spelling, last) === 1),
    ),
  );

  return guess && { town: guess.town, rest: words.slice(0, -1) };
}

/** "Udupi bus stand" is in Udupi, whereas Kalyani Nagar is far from Kalyani. */
function isFacility(words: string[]): boolean {
  return words.every(word => FACILITIES.includes(word));
}

export function canNameArea(words: string[], start: number, end: number): boolean {
  return (
    !COMMON_WORDS.includes(words.slice(start, end).join('')) &&
    !NAMED_AFTER_ELSEWHERE.includes(words[end] ?? '')
  );
}
