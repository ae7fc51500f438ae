import { iso1A2Code } from '@rapideditor/country-coder';
import type { Point } from '@tapri/contract';
import haversine from 'haversine-distance';

const KM_PER_DEGREE = 111.2;

/** As the crow flies. */
export function kmBetween(one: Point, other: Point): number {
  return haversine(one, other) / 1000;
}

export function isInIndia({ lat, lng }: Point): boolean {
  return iso1A2Code([lng, lat]) === 'IN';
}

/** Treats the earth as flat round `from`, which is close enough to rank by and many times faster. */
export function roughKmFrom(from: Point): (lat: number, lng: number) => number {
  const shrinkage = Math.cos((from.lat * Math.PI) / 180);

  return (lat, lng) =>
    KM_PER_DEGREE * Math.sqrt((lat - from.lat) ** 2 + ((lng - from.lng) * shrinkage) ** 2);
}

/** The box round India's coast that `coast.json` covers, in cells of about a kilometre. */
export const COAST_GRID = { cellsPerDegree: 100, south: 6, north: 25, west: 68, east: 95 };
