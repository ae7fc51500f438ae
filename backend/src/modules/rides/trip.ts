import type { RideRequest, Vehicle } from '@tapri/contract';
import { round } from 'es-toolkit';

import { Refusal } from '../../errors';
import { isInIndia, kmBetween } from '../places/geography';
import { kmOverSea } from '../places/sea';
import { areaOf, type Area } from './areas';
import { minutesToDrive } from './traffic';
import { isInSouthMumbai } from './zones';

const ROAD_KM_PER_STRAIGHT_KM = 1.33;
const MIN_TRIP_KM = 0.1;
const MAX_TRIP_KM = 100;

// A creek or a small bay has a bridge or a short way round.
const MOST_KM_OVER_SEA = 2.5;

const HOUR_IN_INDIA = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  hour: 'numeric',
  hourCycle: 'h23',
});

export interface Trip extends Pick<RideRequest, 'pickup' | 'drop'> {
  area: Area;
  /** By road. */
  km: number;
  minutes: number;
  /** The hour of departure on India's clock, from 0 to 23. */
  hour: number;
}

export function planTrip({ pickup, drop, depart_at }: RideRequest): Trip {
  if (!isInIndia(pickup) || !isInIndia(drop)) throw new Refusal('outside_india');

  const km = round(kmBetween(pickup, drop) * ROAD_KM_PER_STRAIGHT_KM, 1);
  if (km < MIN_TRIP_KM) throw new Refusal('same_place');
  if (km > MAX_TRIP_KM) throw new Refusal('trip_too_long');

  const area = areaOf(pickup);
  const hour = Number(HOUR_IN_INDIA.format(depart_at ? new Date(depart_at) : new Date()));

  return { pickup, drop, area, km, hour, minutes: minutesToDrive(km, area, hour) };
}

export function crossesSea({ pickup, drop }: Trip): boolean {
  return kmOverSea(pickup, drop) > MOST_KM_OVER_SEA;
}

export function isAllowed(vehicle: Vehicle, { pickup, drop }: Trip): boolean {
  return vehicle !== 'auto' || ![pickup, drop].some(isInSouthMumbai);
}
