import { splitGraphemes } from 'unicode-segmenter/grapheme';

const STARTS_WITH_LETTER_OR_DIGIT = /^[\p{L}\p{N}]/u;

export function firstNameOf(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** "MI" for Meera Iyer and "रो" for रोहन: a letter keeps its vowel sign. */
export function initialsOf(name: string): string {
  const words = name.split(' ').filter(word => STARTS_WITH_LETTER_OR_DIGIT.test(word));

  return (words.length > 0 ? words.slice(0, 2) : [name])
    .map(word => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}
