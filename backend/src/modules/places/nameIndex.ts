import { dropWhile, range, uniqBy } from 'es-toolkit';
import MiniSearch, { type Query } from 'minisearch';

import type { ListedPlace } from './names';

const FIELDS = ['names', 'address'];
const MAX_TYPOS = 2;
const MAX_WORDS = 6;
const MAX_WORDS_WHEN_SHORTENED = 3;
const ENOUGH_MATCHES = 5;

// The start and the end of a pasted address.
const DOOR_OR_DIRECTION = /\d|^(flat|house|plot|no|near|opp|opposite|behind)$/;
const PIN_CODE_OR_COUNTRY = /\b\d{6}\b|,\s*india\b/gi;

export interface Match {
  place: ListedPlace;
  /** Whether the text is one of the place's names, starts as its name does, or shares words. */
  fit: 'whole' | 'start' | 'words';
  typos: number;
}

/** The search reads its text more loosely step by step, and stops when it has enough. */
export function indexByName(
  places: ListedPlace[],
  wordsOf: (name: string) => string[],
): (text: string) => Match[] {
  const addresses = new Map(
    places
      .filter(place => place.name === place.city)
      .map(town => [addressOf(town), [addressOf(town), ...town.aliases].flatMap(wordsOf).join()]),
  );
  const entries = places.map(place => ({
    place,
    spellings: namesOf(place).map(name => wordsOf(name).join('')),
  }));
  const index = new MiniSearch({ fields: FIELDS });

  index.addAll(
    entries.map(({ place, spellings }, id) => ({
      id,
      names: [...namesOf(place).flatMap(wordsOf), ...spellings].join(),
      address: addresses.get(addressOf(place)),
    })),
  );

  return text => {
    const words = wordsOf(text.replace(PIN_CODE_OR_COUNTRY, '')).slice(0, MAX_WORDS);
    const spelling = words.join('');
    const matches = new Map<ListedPlace, Match>();

    function collect(query: Query, typos: number): void {
      for (const result of index.search(query)) {
        const entry = entries[Number(result.id)];
        const isNamed = Object.values(result.match).some(fields => fields.includes('names'));
        if (!entry || !isNamed || matches.has(entry.place)) continue;

        matches.set(entry.place, {
          place: entry.place,
          fit: fitOf(spelling, entry.spellings),
          typos,
        });
      }
    }

    for (const typos of range(MAX_TYPOS + 1)) {
      if (!areEnough([...matches.values()])) collect(withTypos(words, typos), typos);
    }
    for (const count of range(Math.min(words.length - 1, MAX_WORDS_WHEN_SHORTENED), 0, -1)) {
      if (matches.size === 0) collect(withFewerWords(words, count), 0);
    }

    return [...matches.values()];
  };
}

function namesOf(place: ListedPlace): string[] {
  return [place.name, ...place.aliases];
}

function addressOf(place: ListedPlace): string {
  return `${place.city}, ${place.state}`;
}

/** Matches a place that has every word of any one phrase. A lone word must be in its name. */
function anyOf(phrases: string[][]): Exclude<Query, string | symbol> {
  return {
    combineWith: 'OR',
    queries: uniqBy(phrases, String).map(words => ({
      combineWith: 'AND',
      fields: words.length > 1 ? FIELDS : ['names'],
      queries: [words.join()],
    })),
  };
}

/** The words apart or run together. The last one may be unfinished. */
function withTypos(words: string[], typos: number): Query {
  const edited: Query = {
    ...anyOf([words, [words.join('')]]),
    prefix: (_word, position, all) => position === all.length - 1,
    fuzzy: word => Math.min(typos, typosAllowedIn(word)),
  };

  // The index counts two swapped letters as two typos.
  return typos === 1 ? { combineWith: 'OR', queries: [edited, withSwap(words.join(''))] } : edited;
}

function typosAllowedIn(word: string): number {
  if (word.length < 4) return 0;

  return word.length < 7 ? 1 : 2;
}

function withSwap(word: string): Query {
  return anyOf(
    range(word.length - 1).map(at => [
      word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
    ]),
  );
}

/** "Koramangala 6th Block" is not listed, and Koramangala is. */
function withFewerWords(words: string[], count: number): Query {
  const named = dropWhile(words, word => DOOR_OR_DIRECTION.test(word));

  return anyOf([named.slice(0, count)]);
}

function fitOf(spelling: string, spellings: string[]): Match['fit'] {
  if (spellings.includes(spelling)) return 'whole';

  const [name = ''] = spellings;
  return name.startsWith(spelling) || spelling.startsWith(name) ? 'start' : 'words';
}

function areEnough(matches: Match[]): boolean {
  return matches.length >= ENOUGH_MATCHES || matches.some(match => match.fit === 'whole');
}
