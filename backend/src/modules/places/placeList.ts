import type { Point } from '@tapri/contract';

import { roughKmFrom } from './geography';
import { indexByName, type Fit, type Reading } from './nameIndex';
import type { ListedPlace } from './names';

export const MAX_RESULTS = 10;

// A place earns one point for being ten times as large. The other weights are on that scale.
const POINTS_FOR_FIT = { whole: 4, start: 1.5, words: 0 };
export const POINTS_PER_TYPO = -2;
const POINTS_PER_TENFOLD_DISTANCE = -2.5;

// Within a few kilometres all is near, and past a day's drive all is far.
const NEAR_KM = 5;
const FAR_KM = 500;

export interface Found {
  place: ListedPlace;
  typos: number;
  points: number;
}

export interface Scope {
  near?: Point;
  /** Leaves out what is further than this from `near`. */
  withinKm?: number;
  isWanted?: (place: ListedPlace) => boolean;
  reading?: Reading;
}

export interface PlaceList {
  /** The best few by fit, size and nearness, best first. */
  find(words: string[], scope: Scope): Found[];
  nearest(point: Point): ListedPlace | undefined;
}

export function listOfPlaces(
  places: ListedPlace[],
  wordsOf: (name: string) => string[],
): PlaceList {
  const findByName = indexByName(places, wordsOf);

  // A common word matches tens of thousands of places, and reading each one's object is too slow.
  const lats = Float32Array.from(places, place => place.lat);
  const lngs = Float32Array.from(places, place => place.lng);
  const sizePoints = Float32Array.from(places, place => Math.log10(place.size));

  function kmFrom(point?: Point): (id: number) => number {
    const kmTo = point && roughKmFrom(point);

    return id => kmTo?.(lats[id] ?? 0, lngs[id] ?? 0) ?? 0;
  }

  return {
    find(words, { near, withinKm = Infinity, isWanted, reading = 'forgiving' }) {
      const kmTo = kmFrom(near);
      const best: Found[] = [];
      let lowestPoints = -Infinity;

      findByName(words, reading, (id, fit, typos) => {
        const place = places[id];
        const km = kmTo(id);
        if (!place || km > withinKm) return false;

        const points = (sizePoints[id] ?? 0) + pointsFor(fit, typos, km);
        if (points <= lowestPoints || isWanted?.(place) === false) return false;

        best.push({ place, typos, points });
        best.sort(byPoints).splice(MAX_RESULTS);
        lowestPoints = best[MAX_RESULTS - 1]?.points ?? -Infinity;
        return true;
      });

      return best;
    },

    nearest(point) {
      const kmTo = kmFrom(point);
      let nearest = { id: 0, km: Infinity };

      for (let id = 0; id < places.length; id++) {
        const km = kmTo(id);
        if (km < nearest.km) nearest = { id, km };
      }

      return places[nearest.id];
    },
  };
}

export function byPoints(one: Found, other: Found): number {
  return other.points - one.points;
}

function pointsFor(fit: Fit, typos: number, km: number): number {
  return (
    POINTS_FOR_FIT[fit] +
    POINTS_PER_TYPO * typos +
    POINTS_PER_TENFOLD_DISTANCE * Math.log10(NEAR_KM + Math.min(km, FAR_KM))
  );
}
