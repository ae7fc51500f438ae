import type { Place, Point } from '@tapri/contract';

import { kmBetween } from '../places/geography';
import { nearestBundledPlace } from '../places/places.service';
import { TOWNS } from '../places/towns';
import { isInDelhi } from './zones';

/** Each radius is an assumption, wide enough for the suburbs and the airport. Delhi is the NCR. */
const CITIES = [
  { name: 'Ahmedabad', lat: 23.03, lng: 72.59, radiusKm: 35 },
  { name: 'Bengaluru', lat: 12.97, lng: 77.59, radiusKm: 35 },
  { name: 'Chennai', lat: 13.04, lng: 80.23, radiusKm: 40 },
  { name: 'Delhi', lat: 28.61, lng: 77.21, radiusKm: 50 },
  { name: 'Hyderabad', lat: 17.4, lng: 78.46, radiusKm: 40 },
  { name: 'Jaipur', lat: 26.91, lng: 75.79, radiusKm: 30 },
  { name: 'Kochi', lat: 9.99, lng: 76.3, radiusKm: 30 },
  { name: 'Kolkata', lat: 22.57, lng: 88.36, radiusKm: 35 },
  { name: 'Mumbai', lat: 19.08, lng: 72.88, radiusKm: 45 },
  { name: 'Mysuru', lat: 12.3, lng: 76.64, radiusKm: 20 },
  { name: 'Pune', lat: 18.52, lng: 73.86, radiusKm: 30 },
] as const;

export type City = (typeof CITIES)[number]['name'];

/** Where a ride starts, which settles its providers, tariff and traffic. */
export interface Area {
  city?: City;
  state?: string;
  /** Where the same fares hold: a city with tariffs of its own, or else a town and its state. */
  market: string;
}

export const METROS: City[] = ['Bengaluru', 'Chennai', 'Delhi', 'Hyderabad', 'Kolkata', 'Mumbai'];
export const LARGE_CITIES: City[] = [...METROS, 'Ahmedabad', 'Jaipur', 'Kochi', 'Pune'];

const MARKETS = new Set<string>([...CITIES.map(city => city.name), ...TOWNS.map(marketAround)]);

export function areaOf(point: Point): Area {
  const city = CITIES.find(each => kmBetween(each, point) <= each.radiusKm)?.name;
  const place = nearestBundledPlace(point);

  // Gurugram and Noida share Delhi's providers and traffic, but their own states set their fares.
  const tariffCity = city === 'Delhi' && !isInDelhi(point) ? undefined : city;

  return { city, state: place?.state, market: tariffCity ?? marketAround(place) };
}

export function isMarket(name: string): boolean {
  return MARKETS.has(name);
}

function marketAround(place?: Place): string {
  return [place?.city, place?.state].join(', ');
}

export function isInCity(area: Area, cities: City[]): boolean {
  return cities.some(city => city === area.city);
}
