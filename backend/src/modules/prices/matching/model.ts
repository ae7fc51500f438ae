import { dropRightWhile, uniq } from 'es-toolkit';

import { wordsOf } from '../words';
import { isColour, laptopMemoryIn, memoryIn, type Memory } from './details';
import { nameIn, type Kind } from './kinds';

const FROM_MEMORY = /[\s-]*(?<![\w.])(?:\d{1,2}[+/] ?)?\d{1,4} ?[gt]b.*/i;
const FROM_MEASURE = /[\s-]*(?<![\w.])(?:\d+\.\d\d|[\d.]+ ?(?:["”]|''|(?:inch|mm|cm|h|hrs?)\b)).*/i;
const NETWORK = /\b([45])g\b/i;
const AFTER_NETWORK = /(?<=\b[45]g) .*/i;
const TIER = / (?:plus|pro|max|ultra|lite|mini|prime|fe)\b/gi;
const USED = /\b(renewed|refurb\w*|pre-? ?owned|used|open box|unboxed|second hand)\b/i;
const CARRIER_LOCKED = /\blocked (with|to)\b/i;
const BUNDLED = /\b(combo|bundle|pack of|set of)\b|\bwith [\w +]{0,20}\b(buds|watch)\b/i;

/** Details after the name that make another product of it. */
const EDITIONS = [
  /\b\d(?:st|nd|rd|th) gen/,
  /\b\w+ edition\b/,
  /\b(?:lte|cellular)\b/,
  /\b[34]\d ?mm\b(?![\w ,]{0,16}display)/,
];

/** Words at the end of a name that say what the thing is, and not which one. */
const DESCRIPTIONS = new Set(
  `ai smartphone mobile phone dual sim smart watch smartwatch bluetooth bt calling tws true truly
  wireless in on over ear earbuds earphone earphones headphone headphones headset neckband`.split(
    /\s+/,
  ),
);
const SALES_TALK = /\b(newly launched|new launch|all-new)\b/i;
const BRAND_SPELLINGS = new Map([
  ['moto', 'motorola'],
  ['galaxy', 'samsung'],
]);

/** How HP, ASUS, Lenovo and MSI number one configuration of a laptop. */
const PART_NUMBERS = [
  /\b[a-z]{2}\d{4}[at][ux]\b/g,
  /\b[a-z]{1,2}\d{3,4}[a-z]{1,3}-[a-z\d]{2}\d{3,4}ws?\b/g,
  /\b8\d[a-z\d]{6}in\b/g,
  /\b[a-z]\d{1,2}[a-z]{1,4}-\d{3,4}in\b/g,
];

/** What a title says about which product it is. */
export interface Model extends Memory {
  /** As the seller wrote it. */
  name: string;
  /** The name's words, brand first if it has one, without those that only describe. */
  words: string[];
  /** Every other detail in which two listings must agree. */
  variant: string;
  network?: string;
  isUsed: boolean;
}

/** Nothing, unless the title is sure to tell this product from its siblings. */
export function modelOf(title: string, kind: Kind): Model | undefined {
  if (BUNDLED.test(title)) return undefined;

  if (kind === 'phone') return phoneIn(title);
  if (kind === 'laptop') return laptopIn(title);
  return kind === 'watch' || kind === 'earphones' ? wearableIn(title) : undefined;
}

function phoneIn(title: string): Model | undefined {
  const name = phoneNameIn(title);
  const words = namingWords(name.replace(NETWORK, ' '));
  const memory = memoryIn(title);
  if (!memory.storage || words.length < 2) return undefined;

  const [beforeFeatures = ''] = title.toLowerCase().split('|');
  const edition = /\w+ edition\b/.exec(beforeFeatures);

  return {
    ...memory,
    name,
    words,
    variant: [memory.storage, edition, CARRIER_LOCKED.test(title)].join(),
    network: NETWORK.exec(title)?.[1],
    isUsed: USED.test(title),
  };
}

/** Sellers who use no brackets write "Nova 5 5G Sea Blue 128GB", and even "Nova 5 128GB Plus". */
function phoneNameIn(title: string): string {
  return nameIn(title)
    .replace(FROM_MEMORY, rest => rest.match(TIER)?.join('') ?? '')
    .replace(AFTER_NETWORK, rest => (isColour(rest) && !rest.match(TIER) ? '' : rest));
}

function wearableIn(title: string): Model | undefined {
  const name = nameIn(title).replace(FROM_MEASURE, '');
  const words = namingWords(name);
  if (words.length < 2) return undefined;

  const editions = EDITIONS.map(edition => edition.exec(title.toLowerCase()));

  return { name, words, variant: editions.join().replaceAll(' ', ''), isUsed: USED.test(title) };
}

/** One name covers many configurations, so a laptop goes by its brand and part number. */
function laptopIn(title: string): Model | undefined {
  const found = PART_NUMBERS.flatMap(pattern => title.toLowerCase().match(pattern) ?? []);
  const [partNumber, another] = uniq(found);
  const [brand] = wordsOf(nameIn(title));
  if (!partNumber || another || !brand) return undefined;

  const memory = laptopMemoryIn(title);
  const name = nameIn(title).replace(FROM_MEMORY, '');

  return {
    ...memory,
    name: name.toLowerCase().includes(partNumber) ? name : `${name} ${partNumber.toUpperCase()}`,
    words: [brand, partNumber],
    variant: String(memory.storage),
    isUsed: USED.test(title),
  };
}

function namingWords(name: string): string[] {
  const words = wordsOf(name.replace(SALES_TALK, '')).map(
    word => BRAND_SPELLINGS.get(word) ?? word,
  );
  const withOneBrand = [...uniq(words.slice(0, 2)), ...words.slice(2)];

  return dropRightWhile(withOneBrand, word => DESCRIPTIONS.has(word));
}
