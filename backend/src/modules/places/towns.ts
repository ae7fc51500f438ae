import type { Point } from '@tapri/contract';
import { clamp } from 'es-toolkit';

import { kmBetween } from './geography';
import type { ListedPlace } from './names';
import PLACES from './places.json';

// Assumptions: a town of a million reaches 10 km from its centre, and one of four million 20 km.
const KM_PER_ROOT_OF_POPULATION = 0.01;
const LEAST_REACH_KM = 4;
const MOST_REACH_KM = 22;
const CITY_TO_DISTRICT = 10;

/** Largest first. */
export const TOWNS: ListedPlace[] = PLACES.filter(place => place.name === place.city);

export function isWithin(town: ListedPlace, place: Point & { state: string }): boolean {
  const reachKm = Math.sqrt(town.size) * KM_PER_ROOT_OF_POPULATION;

  return (
    place.state === town.state &&
    kmBetween(town, place) <= clamp(reachKm, LEAST_REACH_KM, MOST_REACH_KM)
  );
}

/** New Delhi is listed as a town, and people mean all of Delhi by it. */
export function cityAround(town: ListedPlace): ListedPlace {
  return (
    TOWNS.find(city => city.size > town.size * CITY_TO_DISTRICT && isWithin(city, town)) ?? town
  );
}
