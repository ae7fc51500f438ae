import { placeSchema, type Place, type Point } from '@tapri/contract';
import { compact, minBy, uniqWith } from 'es-toolkit';

import { kmBetween } from './geography';
import { spellingOf, wordsOf, type ListedPlace } from './names';
import {
  byPoints,
  listOfPlaces,
  MAX_RESULTS,
  POINTS_PER_TYPO,
  type Found,
  type Scope,
} from './placeList';
import PLACES from './places.json';
import { searchWith } from './search';
import { soundsOf } from './sounds';

const NEARBY_KM = 30;
const SAME_PLACE_KM = 2;
const DEVANAGARI = /\p{Script=Devanagari}/u;

// One or two letters start too many of an extract's names to tell anything.
const FEWEST_LETTERS_FOR_EXTRACT = 3;

const bundled = listOfPlaces(PLACES, wordsOf);
const bundledBySound = listOfPlaces(PLACES, soundsOf);

export interface PlaceFinder {
  search(text: string, near?: Point): Place[];
  nearest(point: Point): Place | null;
}

/** Finds places in the bundled list and in the operator's extract. */
export function createPlaceFinder(extraPlaces: ListedPlace[]): PlaceFinder {
  const extract = listOfPlaces(extraPlaces, wordsOf);

  function find(words: string[], scope: Scope): Found[] {
    const isLongEnough = words.join('').length >= FEWEST_LETTERS_FOR_EXTRACT;

    return [
      ...bundled.find(words, scope),
      ...soundAlikesOf(words, scope),
      ...(isLongEnough ? extract.find(words, scope) : []),
    ].sort(byPoints);
  }

  return {
    search: (text, near) =>
      uniqWith(searchWith(find, text, near), areOnePlace)
        .slice(0, MAX_RESULTS)
        .map(place => placeSchema.parse(place)),

    nearest(point) {
      const nearestOfEach = compact([bundled.nearest(point), extract.nearest(point)]);
      const place = minBy(nearestOfEach, each => kmBetween(each, point));

      return place && kmBetween(place, point) <= NEARBY_KM ? placeSchema.parse(place) : null;
    },
  };
}

/** The same on every server, whatever extract it has. */
export function nearestBundledPlace(point: Point): Place | undefined {
  return bundled.nearest(point);
}

/** Most places are listed in English only. A name that just sounds right counts as one typo more. */
function soundAlikesOf(words: string[], scope: Scope): Found[] {
  const text = words.join(' ');
  if (!DEVANAGARI.test(text)) return [];

  return bundledBySound
    .find(soundsOf(text), scope)
    .map(found => ({ ...found, points: found.points + POINTS_PER_TYPO }));
}

function areOnePlace(one: Place, other: Place): boolean {
  return kmBetween(one, other) < SAME_PLACE_KM && spellingOf(one.name) === spellingOf(other.name);
}
