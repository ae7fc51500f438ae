import type { Place } from '@tapri/contract';
import { deburr } from 'es-toolkit';

/** A row of the bundled list, or of the operator's. */
export interface ListedPlace extends Place {
  /** Earlier names, short forms and names in other scripts. */
  aliases: string[];
  /** A town's population. A place within a city has a share of its city's. */
  size: number;
}

const APOSTROPHES = /['’]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const GAP_BETWEEN_INITIALS = /(?<=\b[a-z])[. ]+(?=[a-z]\b)/g;

const SHORT_FORMS = new Map([
  ['rd', 'road'],
  ['stn', 'station'],
  ['jn', 'junction'],
  ['rly', 'railway'],
  ['univ', 'university'],
]);

/** "M.G. Rd" and "mg road" give the same words. */
export function wordsOf(name: string): string[] {
  const plain = deburr(name.normalize('NFKC'))
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(GAP_BETWEEN_INITIALS, '');

  return (plain.match(WORD) ?? []).map(word => SHORT_FORMS.get(word) ?? word);
}

/** "Indira Nagar" and "Indiranagar" have the same spelling. */
export function spellingOf(name: string): string {
  return wordsOf(name).join('');
}

export function namesOf(place: ListedPlace): string[] {
  return [place.name, ...place.aliases];
}
