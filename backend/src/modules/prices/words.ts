import { deburr } from 'es-toolkit';

const NUMBER_OR_WORD = /\d{1,20}(?:\.\d{1,20})?|\p{L}[\p{L}\p{M}]{0,39}/gu;
const DIGIT_GROUPING = /(?<=\d),(?=\d{2,3}\b|\d{3})/g;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Titles and searches are both read this way, so "128GB" finds "128 gb" and "S24+" is no "S24". */
export function wordsOf(text: string): string[] {
  const plain = deburr(text.replace(/[™®]/g, ' ').normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(DIGIT_GROUPING, '')
    .replace(/(?<=\d ?)(gm|gram)s?\b/g, 'g')
    .replace(/(?<=\d ?)(kg|kilo|kilogram)s?\b/g, 'kg')
    .replace(/(?<=\d ?)(ltr|litre|liter)s?\b/g, 'l')
    .replace(/(?<=\d ?)inches\b/g, 'inch')
    .replaceAll('+', ' plus ');

  return plain.match(NUMBER_OR_WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}
