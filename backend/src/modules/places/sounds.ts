import { wordsOf } from './names';

/** Spellings that are not read letter by letter. */
const RESPELLINGS: [RegExp, string][] = [
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)/g, 'k'],
  [/ph/g, 'f'],
  [/x/g, 'ks'],
  [/ght/g, 't'],
  [/ation/g, 'eshan'],
  [/ow(?![aeiou])/g, 'o'],
  [/a([dgkst])e$/g, 'e$1'],
  [/[डढ]\u093c/g, 'r'],
  [/ाव(?!\p{M})/gu, 'o'],
];

/** Letters that stand for one another. "a" and "h" are in no group: spellings add and drop them. */
const ALIKE = [
  'ieyइईएऐयिीेै',
  'uoउऊओऔऑुूोौॉ',
  'kqकख',
  'gगघ',
  'cचछ',
  'jzजझ',
  'tटठतथ',
  'dडढदध',
  'nनणञङं',
  'mम',
  'pप',
  'fफ',
  'bबभ',
  'rरऋृ',
  'lलळ',
  'vwव',
  'sशषस',
  ...'0123456789',
];

/** "चांदनी चौक" and "Chandni Chowk" give the same sounds. */
export function soundsOf(name: string): string[] {
  return wordsOf(name).map(soundOf).filter(Boolean);
}

function soundOf(word: string): string {
  const respelt = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);

  return [...respelt]
    .map(letter => ALIKE.find(group => group.includes(letter))?.[0] ?? '')
    .join('')
    .replace(/n(?=[bp])/g, 'm')
    .replace(/([a-z])\1+/g, '$1');
}
