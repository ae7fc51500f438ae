import { range } from 'es-toolkit';
import { sortedIndex } from 'es-toolkit/compat';
import { distance } from 'fastest-levenshtein';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const AFTER_EVERY_LETTER = '\uffff';

/** Finds terms, as positions in their sorted list, and the ids filed under them. */
export interface TermIndex {
  exactly(word: string): number[];
  startingWith(start: string): number[];
  /** A short word is allowed fewer typos than asked for. */
  withTypos(word: string, typos: number): number[];
  forEachId(terms: number[], visit: (id: number) => void): void;
}

export function toTermIndex(idsByTerm: Map<string, number[]>): TermIndex {
  const entries = [...idsByTerm].sort(([one], [other]) => (one < other ? -1 : 1));
  const sortedTerms = entries.map(([term]) => term);

  // One flat array, because a list for each of 300,000 terms takes far more memory.
  const lists = entries.map(([, list]) => list);
  const ids = Uint32Array.from(lists.flat());
  const starts = new Uint32Array(lists.length + 1);
  for (const [at, list] of lists.entries()) starts[at + 1] = (starts[at] ?? 0) + list.length;

  // A typo is looked for only among terms that have the same first letter and nearly the length.
  const byShape = new Map<string, number[]>();

  for (const [position, term] of sortedTerms.entries()) {
    addTo(byShape, term.charAt(0) + term.length, position);
  }

  const letterSets = Int32Array.from(sortedTerms, letterSetOf);

  function exactly(word: string): number[] {
    const position = sortedIndex(sortedTerms, word);

    return sortedTerms[position] === word ? [position] : [];
  }

  return {
    exactly,
    startingWith: start =>
      range(sortedIndex(sortedTerms, start), sortedIndex(sortedTerms, start + AFTER_EVERY_LETTER)),
    withTypos(word, typos) {
      const allowed = Math.min(typos, typosAllowedIn(word));
      if (allowed === 0) return [];

      const letters = letterSetOf(word);

      function isClose(position: number): boolean {
        // A typo takes away one letter at most and adds one, which rules out most terms cheaply.
        const others = letterSets[position] ?? 0;

        return (
          hasAtMost(letters & ~others, allowed) &&
          hasAtMost(others & ~letters, allowed) &&
          distance(word, sortedTerms[position] ?? '') <= allowed
        );
      }

      const close = range(word.length - allowed, word.length + allowed + 1).flatMap(
        length => byShape.get(word.charAt(0) + length)?.filter(isClose) ?? [],
      );

      return [...close, ...otherSlipsOf(word).flatMap(exactly)];
    },
    forEachId(terms, visit) {
      for (const term of terms) {
        const end = starts[term + 1] ?? 0;
        for (let at = starts[term] ?? end; at < end; at++) visit(ids[at] ?? 0);
      }
    },
  };
}

export function addTo<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);

  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Sector 18 is not a misspelt Sector 19. */
function typosAllowedIn(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;

  return word.length < 7 ? 1 : 2;
}

/** A slip in the first letter, or two letters swapped, which edit distance counts as two typos. */
function otherSlipsOf(word: string): string[] {
  const swapped = range(word.length - 1).map(
    at => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
  const rest = word.slice(1);

  return [...swapped, rest, ...LETTERS.flatMap(letter => [letter + rest, letter + word])];
}

/** One bit for each letter that the word has. */
function letterSetOf(word: string): number {
  return [...word].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 32)), 0);
}

function hasAtMost(bits: number, count: number): boolean {
  return bits === 0 || (count > 0 && hasAtMost(bits & (bits - 1), count - 1));
}
