import { iso1A2Code } from '@rapideditor/country-coder';
import type { Point } from '@tapri/contract';
import haversine from 'haversine-distance';

/** As the crow flies. */
export function kmBetween(one: Point, other: Point): number {
  return haversine(one, other) / 1000;
}

export function isInIndia({ lat, lng }: Point): boolean {
  return iso1A2Code([lng, lat]) === 'IN';
}
