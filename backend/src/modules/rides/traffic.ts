import type { Area, City } from './areas';

const BENGALURU_MINUTES = 34.2;

/** Minutes for 10 km, from TomTom's traffic index. */
const MINUTES_BY_CITY: Partial<Record<City, number>> = {
  Kolkata: 34.6,
  Bengaluru: BENGALURU_MINUTES,
  Pune: 33.4,
  Hyderabad: 31.5,
  Chennai: 30.3,
  Mumbai: 29.4,
  Ahmedabad: 29.1,
  Kochi: 28.5,
  Jaipur: 28.5,
  Delhi: 23,
};

/** From midnight on. Every other city's day is assumed to have the same shape. */
const BENGALURU_KMH_BY_HOUR = [
  32, 34, 35, 36, 36, 34, 32, 25, 20, 17, 17, 18, 18, 19, 20, 19, 17, 16, 15, 16, 19, 22, 25, 29,
];

// Assumptions: the pace of a town without a figure, and that a long trip reaches open road.
const MINUTES_ELSEWHERE = 25;
const CONGESTED_KM = 15;
const OPEN_ROAD_KMH = 35;

export function minutesToDrive(km: number, { city }: Area, hour: number): number {
  const bengaluruKmh = BENGALURU_KMH_BY_HOUR[hour];
  if (!bengaluruKmh) throw new RangeError(`A day has no hour ${hour}.`);

  const minutesFor10Km = (city && MINUTES_BY_CITY[city]) ?? MINUTES_ELSEWHERE;
  const kmh = (bengaluruKmh * BENGALURU_MINUTES) / minutesFor10Km;
  const congestedKm = Math.min(km, CONGESTED_KM);
  const hours = congestedKm / kmh + (km - congestedKm) / Math.max(kmh, OPEN_ROAD_KMH);

  return Math.max(1, Math.round(hours * 60));
}
