import { range, uniq } from 'es-toolkit';

import { namesOf, type ListedPlace } from './names';
import { addTo, toTermIndex, type TermIndex } from './termIndex';

const MAX_TYPOS = 2;
const ENOUGH_MATCHES = 5;

/** Whether the text is one of a place's names, starts one of them, or only shares words. */
export type Fit = 'whole' | 'start' | 'words';

/** Is told of each match, by the place's position in the list, and says whether it counts. */
type Take = (id: number, fit: Fit, typos: number) => boolean;

/** How loosely words are read: with typos, without, or only as the whole of a name. */
export type Reading = 'forgiving' | 'as typed' | 'whole name';

/** Finds the places that have all the words. The last may be unfinished. */
export type NameIndex = (words: string[], reading: Reading, take: Take) => void;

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
  const isSeen = new Uint8Array(size);
  const wordsFound = new Uint8Array(size);

  function forEachWithAll(words: string[], typos: number, visit: (id: number) => void): void {
    wordsFound.fill(0);

    for (const [at, word] of words.entries()) {
      const isLast = at === words.length - 1;
      const plain = isLast ? byWord.startingWith(word) : byWord.exactly(word);
      let remaining = 0;

      byWord.forEachId(plain.concat(byWord.withTypos(word, typos)), id => {
        if (wordsFound[id] !== at) return;

        wordsFound[id] = at + 1;
        remaining++;
        if (isLast) visit(id);
      });
      if (remaining === 0) return;
    }
  }

  return (words, reading, take) => {
    const spelling = runTogether(words);
    let stillWanted = spelling === '' ? 0 : ENOUGH_MATCHES;

    function offer(id: number, fit: Fit, typos: number): void {
      if (!isSeen[id] && take(id, fit, typos)) stillWanted = fit === 'whole' ? 0 : stillWanted - 1;
      isSeen[id] = 1;
    }

    isSeen.fill(0);
    for (const typos of range(reading === 'forgiving' ? MAX_TYPOS + 1 : 1)) {
      if (stillWanted <= 0) return;

      const whole = [...bySpelling.exactly(spelling), ...bySpelling.withTypos(spelling, typos)];
      bySpelling.forEachId(whole, id => offer(id, 'whole', typos));
      if (reading === 'whole name') return;

      bySpelling.forEachId(bySpelling.startingWith(spelling), id => offer(id, 'start', 0));
      forEachWithAll(words, typos, id => offer(id, 'words', typos));
    }
  };
}

function runTogether(words: string[]): string {
  return words.join('');
}
