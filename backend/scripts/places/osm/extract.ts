import type { Point } from '@tapri/contract';
import { memoize, minBy } from 'es-toolkit';

import { isInIndia, roughKmFrom } from '../../../src/modules/places/geography';
import type { ListedPlace } from '../../../src/modules/places/names';
import { isWithin, TOWNS } from '../../../src/modules/places/towns';
import { readFeatures, type Feature, type Tags } from './elements';
import { kindOf, namesIn } from './tags';

const SEARCHED_DEGREES = 2;

// A village is not large for having a city as its nearest town.
const COUNTRYSIDE_SIZE = 100_000;

const townsAroundLatitude = memoize((lat: number) =>
  TOWNS.filter(town => Math.abs(town.lat - lat) <= SEARCHED_DEGREES),
);

/** India's named localities, stations, campuses, hospitals and malls in an `.osm.pbf` file. */
export async function readExtract(file: string): Promise<ListedPlace[]> {
  const places = (await readFeatures(file, isPlace)).filter(isInIndia).flatMap(toPlace);
  if (places.length === 0)
    throw new Error('The file names no place in India. Nothing was changed.');

  return places;
}

function isPlace(tags: Tags): boolean {
  return kindOf(tags) !== undefined && namesIn(tags).length > 0;
}

function toPlace({ tags, ...point }: Feature): ListedPlace[] {
  const [name, ...aliases] = namesIn(tags);
  const kind = kindOf(tags);
  const towns = townsAroundLatitude(Math.round(point.lat));
  const nearest = nearestOf(towns, point);
  if (!name || !kind || !nearest) return [];

  const { state } = nearest;
  const city = towns.find(town => isWithin(town, { ...point, state }));
  const size = (city?.size ?? COUNTRYSIDE_SIZE) * kind.share;

  return [
    { name, city: (city ?? nearest).name, state, ...point, size, aliases, is_from_osm: true },
  ];
}

function nearestOf(towns: ListedPlace[], point: Point): ListedPlace | undefined {
  const kmTo = roughKmFrom(point);

  return minBy(towns, town => kmTo(town.lat, town.lng));
}
