const PUNCTUATION = /[^\p{L}\p{M}\p{N}\s]+/gu;
const HYPHENATED_WORD = /[^\s-]+(?:-[^\s-]+)*/g;
const BEYOND_ASCII = /\P{ASCII}/u;
const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;
// `normalize` sorts a run of marks in quadratic time, and no language stacks this many.
const LONG_RUN_OF_MARKS = /((?:\p{M}|\uff9e|\uff9f){8})(?:\p{M}|\uff9e|\uff9f)+/gu;
const ACCENTS_AND_NUKTAS = /[\u0300-\u036f]|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c/g;
// Hindi writes one nasal sound in three ways: हूँ or हूं, हिन्दी or हिंदी.
const OTHER_NASALS = /\u0901|ङ्(?=[क-घ])|ञ्(?=[च-झ])|ण्(?=[ट-ढ])|न्(?=[त-ध])|म्(?=[प-भ])/g;
const ANUSVARA = '\u0902';
const SPACE_INSIDE_NUMBER = /(\d) (?=\d)/g;

// Each script from Devanagari to Malayalam has its zero at a code that ends in 6.
const BRAHMIC_DIGIT = /(?=[\u0966-\u0d6f])\p{Nd}/gu;
// Those of Urdu, Santali and Manipuri end in 0.
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u1c50-\u1c59\uabf0-\uabf9]/g;

const MOST_PARTS_JOINED = 6;
// One sign can decompose into 18 letters. The longest message of real writing stays under this.
const MAX_DECOMPOSED_LENGTH = 16_384;

/** Turns the digits of any Indian script into 0 to 9. */
export function withPlainDigits(text: string): string {
  return text
    .replace(BRAHMIC_DIGIT, digit => String((digit.charCodeAt(0) % 16) - 6))
    .replace(OTHER_DIGIT, digit => String(digit.charCodeAt(0) % 16));
}

/** Lower case, and without the differences that nobody means in a search. */
function plainSpellingOf(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  const decomposed = text.replace(UNSEEN, '').replace(LONG_RUN_OF_MARKS, '$1').normalize('NFKD');

  return withPlainDigits(decomposed.slice(0, MAX_DECOMPOSED_LENGTH).toLowerCase())
    .replace(ACCENTS_AND_NUKTAS, '')
    .replace(OTHER_NASALS, ANUSVARA);
}

/** A text's words, with a hyphen wherever punctuation divides one: "Wi.Fi!" is "wi-fi". */
function wordsOf(text: string): string[] {
  const hyphenated = plainSpellingOf(text)
    .replace(SPACE_INSIDE_NUMBER, '$1-')
    .replace(PUNCTUATION, '-');

  return hyphenated.match(HYPHENATED_WORD) ?? [];
}

/** A word joined up, from each of its parts on: "wi-fi" is "wifi fi". */
function joiningsOf(word: string): string {
  if (!word.includes('-')) return word;
  const parts = word.split('-');

  return parts.map((_, place) => parts.slice(place, place + MOST_PARTS_JOINED).join('')).join(' ');
}

/** What a text is found by, each after a space. */
export function searchWordsOf(text: string): string {
  return ['', ...wordsOf(text).map(joiningsOf)].join(' ');
}

/** The two ways to read a search: "wi-fi" may mean "wifi", or "wi" and "fi". */
export function readingsOf(typed: string): { joined: string[]; apart: string[] } {
  const words = wordsOf(typed).map(word => word.split('-'));

  return { joined: words.map(parts => parts.join('')), apart: words.flat() };
}

/** Makes the test of whether every typed word starts a word of a text. */
export function matcherFor(typed: string): (text: string) => boolean {
  const readings = Object.values(readingsOf(typed)).filter(starts => starts.length > 0);

  return text => {
    const words = searchWordsOf(text);

    return readings.some(starts => starts.every(start => words.includes(` ${start}`)));
  };
}
