import { kindOf } from './kinds';

const GB_PER_TB = 1024;
const SMALLEST_STORAGE_GB = 32;
const LARGEST_LAPTOP_RAM_GB = 64;
const LONGEST_COLOUR = 30;

const SIZE = /(?<![\d.])(\d{1,4}) ?([gt])b/gi;
const RAM_BEFORE_STORAGE = /(?<![\w.])(\d{1,2})(?: ?gb?)?(?=[+/] ?\d{2,4} ?gb)/gi;
const NOT_BUILT_IN =
  /(?:up ?to|expandable(?: to)?) ?\d+ ?[gt]b|\d+ ?gb\*? (?:virtual|extended|dynamic|graphics)/gi;

const COLOURS = `black white grey gray silver gold blue green red pink purple violet yellow orange
  brown beige teal navy lavender lilac cream bronze copper maroon olive peach mint cyan aqua coral
  graphite charcoal titanium midnight starlight obsidian porcelain hazel ultramarine emerald`;
const COLOUR = new RegExp(`\\b(${COLOURS.split(/\s+/).join('|')})\\b`, 'i');
const BEFORE_STORAGE = /\(([a-z ]{3,30}), ?\d+ ?[gt]b/i;
const BETWEEN_DETAILS = /[|,;:/()[\]]|\s[-–]\s?|\b[45]g\b|\b\d+ ?gb\b/i;

/** In GB. */
export interface Memory {
  ram?: number;
  storage?: number;
}

/** A phone's title states what it has first, and what it can be stretched to later. */
export function memoryIn(title: string): Memory {
  const sizes = sizesIn(title);

  return {
    ram: sizes.find(size => size < SMALLEST_STORAGE_GB),
    storage: sizes.find(size => size >= SMALLEST_STORAGE_GB),
  };
}

/** A laptop's title has its sizes in any order, and its graphics card's is the smallest. */
export function laptopMemoryIn(title: string): Memory {
  const sizes = sizesIn(title).sort((one, other) => other - one);

  return {
    ram: sizes.find(size => size <= LARGEST_LAPTOP_RAM_GB),
    storage: sizes.find(size => size > LARGEST_LAPTOP_RAM_GB),
  };
}

function sizesIn(title: string): number[] {
  const plain = title.replace(NOT_BUILT_IN, '').replace(RAM_BEFORE_STORAGE, '$1 GB');

  return [...plain.matchAll(SIZE)].map(
    ([, count, unit]) => Number(count) * (unit?.toLowerCase() === 't' ? GB_PER_TB : 1),
  );
}

export function describeSize(gigabytes: number): string {
  return gigabytes < GB_PER_TB ? `${gigabytes} GB` : `${gigabytes / GB_PER_TB} TB`;
}

/** As the seller wrote it. "Lunar Dust" is known for a colour only by where it stands. */
export function colourIn(title: string): string | undefined {
  // Elsewhere such words are seldom a colour: "No White Cast", "Green Tea".
  if (kindOf(title) === 'other') return undefined;

  const details = title.split(BETWEEN_DETAILS).slice(1);
  const named = details.findLast(isColour);

  return (BEFORE_STORAGE.exec(title)?.[1] ?? named)?.trim();
}

export function isColour(text: string): boolean {
  return text.length <= LONGEST_COLOUR && COLOUR.test(text) && !/\d/.test(text);
}
