import type { Place, Point } from '@tapri/contract';
import { dropWhile, range } from 'es-toolkit';

import { canNameArea, guessTownIn, readAddress, townIn, type TypedTown } from './address';
import { kmBetween } from './geography';
import type { Found, Scope } from './placeList';
import { cityAround, isWithin } from './towns';

const NEARBY_KM = 60;
const MAX_WORDS_OF_AREA = 3;
const DOOR_OR_DIRECTION = /\d|^(flat|house|plot|no|near|opp|opposite|behind)$/;

// A smaller town's name may be a mere word of some other place's.
const WELL_KNOWN_POPULATION = 100_000;
const KNOWN_FROM_AFAR_SIZE = 10_000;

type Find = (words: string[], scope: Scope) => Found[];

/** What the text may mean, best first. The same place may come twice. */
export function searchWith(find: Find, text: string, near?: Point): Place[] {
  const address = readAddress(text);
  const { words, state } = address;
  const scope: Scope = { near, isWanted: state ? place => place.state === state : undefined };

  const typed = townIn(address, near);
  if (typed && typed.rest.length > 0) {
    return searchTown(find, typed, find(words, { ...scope, reading: 'as typed' }));
  }

  const found = find(words, scope).filter(each => isPlausible(each, near));
  if (found.length > 0) return found.map(({ place }) => place);

  const guessed = guessTownIn(address);
  if (guessed) return searchTown(find, guessed, []);

  const nearby = { ...scope, withinKm: NEARBY_KM };
  const areas = areasIn(find, words, state ? scope : nearby);
  if (areas.length > 0 || !near) return areas;

  // Close by, a first word alone is a fair guess: "Phoenix Mall" for Phoenix Marketcity.
  const alike = find(words.slice(0, 1), { ...nearby, reading: 'as typed' });
  return alike.map(({ place }) => toInexact(place));
}

/** `named` are places anywhere that have all of the text, town included, in their own names. */
function searchTown(find: Find, { town, rest }: TypedTown, named: Found[]): Place[] {
  const city = cityAround(town);
  const isThere = (place: Place): boolean =>
    isWithin(city, place) || (place.city === city.name && place.state === city.state);
  const scope = { near: town, withinKm: NEARBY_KM, isWanted: isThere };

  const exact = [
    ...named.filter(({ place }) => isThere(place)),
    ...find(rest, scope),
    ...(town.size < WELL_KNOWN_POPULATION ? named : []),
  ].map(({ place }) => place);
  const inTown = exact.length > 0 ? exact : [...areasIn(find, rest, scope), toInexact(town)];

  return [...inTown, ...named.map(({ place }) => place)];
}

/** Among many thousands of small places far away, some name is always a typo or two off. */
function isPlausible({ place, typos }: Found, near?: Point): boolean {
  if (typos === 0 || !near) return true;

  return place.size >= KNOWN_FROM_AFAR_SIZE || kmBetween(place, near) <= NEARBY_KM;
}

/** "Koramangala 6th Block" and "Truffles Koramangala" are not listed, and Koramangala is. */
function areasIn(find: Find, words: string[], scope: Scope): Place[] {
  const named = dropWhile(words, word => DOOR_OR_DIRECTION.test(word));

  for (const count of range(Math.min(named.length, MAX_WORDS_OF_AREA), 0, -1)) {
    const areas = range(named.length - count + 1)
      .filter(start => canNameArea(named, start, start + count))
      .flatMap(start =>
        find(named.slice(start, start + count), { ...scope, reading: 'whole name' }),
      );
    if (areas.length > 0) return areas.map(({ place }) => toInexact(place));
  }

  return [];
}

function toInexact(place: Place): Place {
  return { ...place, is_inexact: true };
}
