import type { Condition, Point, WeatherHour } from '@tapri/contract';
import { range, round } from 'es-toolkit';

import type { WeatherSource } from '../src/adapters/weather';

const HOUR_S = 3600;
const INDIA_OFFSET_S = 5.5 * HOUR_S;
const HOURS = 96;
const WARMEST_HOUR = 15;

/** Made-up weather on India's clock: the same for the same place and hour. */
export const fakeWeather: WeatherSource = {
  async forecastAt(point) {
    const thisHour = Math.floor((Date.now() / 1000 + INDIA_OFFSET_S) / HOUR_S);

    return {
      hours: range(thisHour, thisHour + HOURS).map(hour => makeUpHour(point, hour)),
      utc_offset_s: INDIA_OFFSET_S,
    };
  },
};

function makeUpHour({ lat, lng }: Point, hoursSince1970: number): WeatherHour {
  const hourOfDay = hoursSince1970 % 24;
  const warmth = Math.cos(((hourOfDay - WARMEST_HOUR) / 24) * 2 * Math.PI);
  const wetness = Math.max(0, Math.sin(hoursSince1970 / 5 + lng)) ** 2;
  const temperature = 28 - Math.abs(lat) / 4 + 5 * warmth - 2 * wetness;

  return {
    time: new Date((hoursSince1970 * HOUR_S - INDIA_OFFSET_S) * 1000).toISOString(),
    condition: conditionFor(wetness),
    is_day: hourOfDay >= 6 && hourOfDay < 18,
    temperature_c: round(temperature, 1),
    feels_like_c: round(temperature + 1 + warmth, 1),
    rain_percent: Math.round(85 * wetness),
    humidity_percent: Math.round(55 + 30 * wetness - 10 * warmth),
    wind_kmh: round(9 + 3 * warmth + 10 * wetness, 1),
  };
}

function conditionFor(wetness: number): Condition {
  if (wetness > 0.75) return 'rain';
  if (wetness > 0.35) return 'cloudy';

  return wetness > 0.05 ? 'partly_cloudy' : 'clear';
}
