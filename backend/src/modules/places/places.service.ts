import { placeSchema, type Place, type Point } from '@tapri/contract';
import { minBy } from 'es-toolkit';

import { kmBetween } from './geography';
import { indexByName, type Match } from './nameIndex';
import PLACES from './places.json';

const MAX_RESULTS = 10;

// A place earns one point for being ten times as large. The other weights are on that scale.
const POINTS_FOR_FIT = { whole: 4, start: 1.5, words: 0 };
const POINTS_PER_TYPO = -2;
const POINTS_PER_TENFOLD_DISTANCE = -1.2;

const findByName = indexByName(PLACES);

export function searchPlaces(text: string, near?: Point): Place[] {
  return findByName(text)
    .map(match => ({ place: match.place, points: pointsFor(match, near) }))
    .sort((one, other) => other.points - one.points)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => placeSchema.parse(place));
}

export function nearestPlace(point: Point, withinKm = Infinity): Place | null {
  const place = minBy(PLACES, listed => kmBetween(listed, point));

  return place && kmBetween(place, point) <= withinKm ? placeSchema.parse(place) : null;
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
