import * as z from 'zod';

import { growingEnum, timeSchema } from './common';

const HOUR_MS = 3_600_000;
const HOURS_AHEAD = 48;

const conditionSchema = growingEnum(
  ['clear', 'partly_cloudy', 'cloudy', 'fog', 'drizzle', 'rain', 'snow', 'storm'],
  'unknown',
);

/** A reading that the source's weather model lacks is null. */
const weatherHourSchema = z.object({
  time: timeSchema,
  condition: conditionSchema,
  is_day: z.boolean(),
  temperature_c: z.number(),
  feels_like_c: z.number().nullable(),
  rain_percent: z.number().nullable(),
  humidity_percent: z.number().nullable(),
  wind_kmh: z.number().nullable(),
});

export const weatherSchema = z.object({
  current: weatherHourSchema,
  hours: z.array(weatherHourSchema),
  /** How far the place's own clock is ahead of UTC. */
  utc_offset_s: z.int(),
  updated_at: timeSchema,
});

export type Condition = z.infer<typeof conditionSchema>;
export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type Weather = z.infer<typeof weatherSchema>;

/** The hour under way and the 48 after it, or null for a forecast that has run out. */
export function outlookAt(
  now: number,
  forecast: WeatherHour[],
): Pick<Weather, 'current' | 'hours'> | null {
  const [current, ...hours] = forecast.filter(hour => {
    const hoursAway = (Date.parse(hour.time) - now) / HOUR_MS;
    return hoursAway > -1 && hoursAway <= HOURS_AHEAD;
  });

  return current ? { current, hours } : null;
}
