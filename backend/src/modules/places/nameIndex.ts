import { range, uniq } from 'es-toolkit';

import { namesOf, type ListedPlace } from './names';
import { addTo, toTermIndex, type TermIndex } from './termIndex';

const MAX_TYPOS = 2;
const ENOUGH_MATCHES = 5;

export interface Match {
  /** The place's position in the indexed list. */
  id: number;
  /** Whether the text is one of the place's names, starts one of them, or only shares words. */
  fit: 'whole' | 'start' | 'words';
  typos: number;
}

/** How loosely words are read: with typos, without, or only as the whole of a name. */
export type Reading = 'forgiving' | 'as typed' | 'whole name';

/** Finds the places, among those wanted, that have all the words. The last may be unfinished. */
export type NameIndex = (
  words: string[],
  reading: Reading,
  isWanted: (id: number) => boolean,
) => Match[];

/** The search allows more typos step by step, and stops when it has enough. */
export function indexByName(places: ListedPlace[], wordsOf: (name: string) => string[]): NameIndex {
  const idsByWord = new Map<string, number[]>();
  const idsBySpelling = new Map<string, number[]>();

  for (const [id, place] of places.entries()) {
    const names = namesOf(place).map(wordsOf);

    for (const word of uniq(names.flat())) addTo(idsByWord, word, id);
    for (const spelling of uniq(names.map(runTogether))) addTo(idsBySpelling, spelling, id);
  }

  return searchIn(toTermIndex(idsByWord), toTermIndex(idsBySpelling), places.length);
}

function searchIn(byWord: TermIndex, bySpelling: TermIndex, size: number): NameIndex {
  function withAllWords(words: string[], typos: number): number[] {
    const wordsFound = new Uint8Array(size);
    let ids: number[] = [];

    for (const [at, word] of words.entries()) {
      const plain = at === words.length - 1 ? byWord.startingWith(word) : byWord.exactly(word);
      const terms = plain.concat(byWord.withTypos(word, typos));

      ids = [];
      byWord.forEachId(terms, id => {
        if (wordsFound[id] !== at) return;

        wordsFound[id] = at + 1;
        ids.push(id);
      });
      if (ids.length === 0) break;
    }

    return ids;
  }

  return (words, reading, isWanted) => {
    const spelling = runTogether(words);
    const isSeen = new Uint8Array(size);
    const matches: Match[] = [];

    function collect(id: number, fit: Match['fit'], typos: number): void {
      if (!isSeen[id] && isWanted(id)) matches.push({ id, fit, typos });
      isSeen[id] = 1;
    }

    for (const typos of range(reading === 'forgiving' ? MAX_TYPOS + 1 : 1)) {
      if (spelling === '' || areEnough(matches)) break;

      const whole = [...bySpelling.exactly(spelling), ...bySpelling.withTypos(spelling, typos)];
      bySpelling.forEachId(whole, id => collect(id, 'whole', typos));
      if (reading === 'whole name') break;

      bySpelling.forEachId(bySpelling.startingWith(spelling), id => collect(id, 'start', 0));
      for (const id of withAllWords(words, typos)) collect(id, 'words', typos);
    }

    return matches;
  };
}

function runTogether(words: string[]): string {
  return words.join('');
}

function areEnough(matches: Match[]): boolean {
  return matches.length >= ENOUGH_MATCHES || matches.some(match => match.fit === 'whole');
}
