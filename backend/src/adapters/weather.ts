import type { Condition, Point, WeatherHour } from '@tapri/contract';
import * as z from 'zod';

const TIMEOUT_MS = 5000;

// More than the 48 hours shown, so that a stored forecast stays whole through a day's outage.
export const FORECAST_DAYS = 4;

const WMO_CODES: [Condition, number[]][] = [
  ['clear', [0, 1]],
  ['partly_cloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55, 56, 57]],
  ['rain', [61, 63, 65, 66, 67, 80, 81, 82]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['storm', [95, 96, 99]],
];

const seriesSchema = z.array(z.number().nullable());

const readingsSchema = z.object({
  weather_code: seriesSchema,
  is_day: seriesSchema,
  temperature_2m: seriesSchema,
  apparent_temperature: seriesSchema,
  precipitation_probability: seriesSchema,
  relative_humidity_2m: seriesSchema,
  wind_speed_10m: seriesSchema,
});

const hourlySchema = readingsSchema.extend({ time: z.array(z.int()) });
const answerSchema = z.object({ utc_offset_seconds: z.int(), hourly: hourlySchema });

export interface Forecast {
  hours: WeatherHour[];
  utc_offset_s: number;
}

export interface WeatherSource {
  forecastAt(point: Point): Promise<Forecast>;
}

/** Speaks to the operator's own Open-Meteo server. */
export function createOpenMeteo(serverUrl: string): WeatherSource {
  return {
    async forecastAt(point) {
      const response = await fetch(forecastUrl(serverUrl, point), {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });

      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Open-Meteo answered ${response.status}`);
      }

      const answer = answerSchema.parse(await response.json());
      return { hours: toHours(answer.hourly), utc_offset_s: answer.utc_offset_seconds };
    },
  };
}

function forecastUrl(serverUrl: string, { lat, lng }: Point): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lng),
    hourly: Object.keys(readingsSchema.shape).join(),
    forecast_days: String(FORECAST_DAYS),
    timezone: 'auto',
    // Otherwise times are local, with no offset.
    timeformat: 'unixtime',
  });

  return `${serverUrl.replace(/\/$/, '')}/v1/forecast?${query.toString()}`;
}

/** An hour without a temperature or a condition is left out. */
function toHours(hourly: z.infer<typeof hourlySchema>): WeatherHour[] {
  return hourly.time.flatMap((seconds, index) => {
    const temperature = hourly.temperature_2m[index] ?? null;
    const condition = conditionOf(hourly.weather_code[index]);
    if (temperature === null || !condition) return [];

    return {
      time: new Date(seconds * 1000).toISOString(),
      condition,
      is_day: hourly.is_day[index] !== 0,
      temperature_c: temperature,
      feels_like_c: hourly.apparent_temperature[index] ?? null,
      rain_percent: hourly.precipitation_probability[index] ?? null,
      humidity_percent: hourly.relative_humidity_2m[index] ?? null,
      wind_kmh: hourly.wind_speed_10m[index] ?? null,
    };
  });
}

function conditionOf(code?: number | null): Condition | undefined {
  return WMO_CODES.find(([, codes]) => codes.some(known => known === code))?.[0];
}
