import { splitGraphemes } from 'unicode-segmenter/grapheme';

const STARTS_WITH_LETTER_OR_DIGIT = /^[\p{L}\p{N}]/u;
const CASELESS_LETTER = /\p{Lo}/u;

export function firstNameOf(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** "MI" for Meera Iyer, but "रो" for रोहन मेहता, because two syllables would read as a word. */
export function initialsOf(name: string): string {
  const words = name.split(' ').filter(word => STARTS_WITH_LETTER_OR_DIGIT.test(word));
  const initials = (words.length > 0 ? words.slice(0, 2) : [name])
    .map(firstGraphemeOf)
    .join('')
    .toUpperCase();

  return CASELESS_LETTER.test(initials) ? firstGraphemeOf(initials) : initials;
}

function firstGraphemeOf(text: string): string {
  return [...splitGraphemes(text)][0] ?? '';
}
