import { placeSchema, type Place, type Point } from '@tapri/contract';
import { minBy, uniqBy } from 'es-toolkit';

import { kmBetween } from './geography';
import { indexByName, type Match } from './nameIndex';
import { wordsOf } from './names';
import PLACES from './places.json';
import { soundsOf } from './sounds';

const MAX_RESULTS = 10;
const DEVANAGARI = /\p{Script=Devanagari}/u;

// A place earns one point for being ten times as large. The other weights are on that scale.
const POINTS_FOR_FIT = { whole: 4, start: 1.5, words: 0 };
const POINTS_PER_TYPO = -2;
const POINTS_PER_TENFOLD_DISTANCE = -1.2;

const findBySpelling = indexByName(PLACES, wordsOf);
const findBySound = indexByName(PLACES, soundsOf);

export function searchPlaces(text: string, near?: Point): Place[] {
  const ranked = [...findBySpelling(text), ...soundAlikesOf(text)]
    .map(match => ({ place: match.place, points: pointsFor(match, near) }))
    .sort((one, other) => other.points - one.points);

  return uniqBy(ranked, ({ place }) => place)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => placeSchema.parse(place));
}

export function nearestPlace(point: Point, withinKm = Infinity): Place | null {
  const place = minBy(PLACES, listed => kmBetween(listed, point));

  return place && kmBetween(place, point) <= withinKm ? placeSchema.parse(place) : null;
}

/** Most places are listed in English only. A name that just sounds right counts as one typo more. */
function soundAlikesOf(text: string): Match[] {
  if (!DEVANAGARI.test(text)) return [];

  return findBySound(text).map(match => ({ ...match, typos: match.typos + 1 }));
}

function pointsFor({ place, fit, typos }: Match, near?: Point): number {
  const km = near ? kmBetween(place, near) : 0;

  return (
    Math.log10(place.size) +
    POINTS_FOR_FIT[fit] +
    POINTS_PER_TYPO * typos +
    POINTS_PER_TENFOLD_DISTANCE * Math.log10(1 + km)
  );
}
