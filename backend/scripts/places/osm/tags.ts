import { compact, uniqBy } from 'es-toolkit';

import { spellingOf, wordsOf } from '../../../src/modules/places/names';
import type { Tags } from './elements';

const MAX_NAME_LENGTH = 100;
const NAME_TAGS = [
  'name:en',
  'name',
  'short_name',
  'alt_name',
  'old_name',
  'official_name',
  'name:hi',
];

interface Kind {
  tag: string;
  values: string[];
  /** Its size as a share of its town's, by which it ranks. These are assumptions. */
  share: number;
  /** What people add to its name, and mappers leave out. */
  suffix?: string;
}

/** The first match wins. */
const KINDS: Kind[] = [
  {
    tag: 'station',
    values: ['subway', 'light_rail', 'monorail'],
    share: 0.005,
    suffix: 'Metro Station',
  },
  { tag: 'railway', values: ['station', 'halt'], share: 0.01, suffix: 'Railway Station' },
  { tag: 'amenity', values: ['bus_station'], share: 0.003, suffix: 'Bus Station' },
  { tag: 'place', values: ['town', 'suburb'], share: 0.01 },
  { tag: 'place', values: ['quarter', 'neighbourhood', 'village'], share: 0.004 },
  { tag: 'place', values: ['locality', 'hamlet', 'square'], share: 0.001 },
  { tag: 'amenity', values: ['university'], share: 0.005 },
  { tag: 'amenity', values: ['college'], share: 0.002 },
  { tag: 'shop', values: ['mall'], share: 0.003, suffix: 'Mall' },
  { tag: 'amenity', values: ['hospital'], share: 0.0005 },
];

const SAYS_ITS_KIND = /\b(station|stand|depot|terminus|terminal|mall)\b/i;

// People say "IIT Kanpur" for "Indian Institute of Technology Kanpur".
const INSTITUTE =
  /^(all india|indian|national|international) institute of .*?(technology|sciences|management|research|design)\b/i;
const SMALL_WORDS = ['of', 'and', 'for', 'the'];

export function kindOf(tags: Tags): Kind | undefined {
  return KINDS.find(({ tag, values }) => values.includes(tags[tag] ?? ''));
}

/** The name to show comes first. */
export function namesIn(tags: Tags): string[] {
  const suffix = kindOf(tags)?.suffix;
  const names = NAME_TAGS.flatMap(tag => tags[tag]?.split(';') ?? [])
    .map(name => name.replace(/\s+/g, ' ').trim())
    .filter(name => spellingOf(name) !== '')
    .map(name => (suffix && !SAYS_ITS_KIND.test(name) ? `${name} ${suffix}` : name))
    .flatMap(name => compact([name, INSTITUTE.test(name) && name.replace(INSTITUTE, initialsOf)]))
    .filter(name => name.length <= MAX_NAME_LENGTH);

  return uniqBy(names, spellingOf);
}

function initialsOf(name: string): string {
  const words = wordsOf(name).filter(word => !SMALL_WORDS.includes(word));

  return words.map(word => word.charAt(0).toUpperCase()).join('');
}
