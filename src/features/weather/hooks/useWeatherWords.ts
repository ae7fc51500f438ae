import type { WeatherHour } from '@tapri/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useDates } from '@shared/i18n/useDates';

import { conditionOf } from '../sky';
import type { Report } from './useWeather';

const WET_CONDITIONS = ['drizzle', 'rain', 'storm'];
const RAIN_NOTICE_HOURS = 12;

interface WeatherWords {
  /** "27°", "40%" or "12 km/h". */
  reading(value: number | null, unit: 'degrees' | 'percent' | 'speed'): string;
  condition(hour: WeatherHour): string;
  /** "3 pm" or "15:00", on the place's own clock whatever the phone's time zone. */
  hour(hour: WeatherHour): string;
  /** "Fri". */
  weekday(hour: WeatherHour): string;
  /** "Sunny · rain from 8 pm". */
  summary(): string;
  age(): string;
}

export function useWeatherWords(report: Report): WeatherWords {
  const { t } = useTranslation();
  const dates = useDates();

  function wallClockOf({ time }: WeatherHour): Date {
    const shifted = new Date(Date.parse(time) + report.utc_offset_s * 1000);

    // Without its Z, a time is read as the phone's own, and so is formatted unchanged.
    return parseISO(shifted.toISOString().replace('Z', ''));
  }

  const words: WeatherWords = {
    reading: (value, unit) =>
      value === null
        ? t('weather.unknown')
        : t(`weather.units.${unit}`, { value: Math.round(value) }),
    condition: hour => t(`weather.conditions.${conditionOf(hour)}`),
    hour: hour => dates.time(wallClockOf(hour)).replace(':00 ', ' '),
    weekday: hour => format(wallClockOf(hour), 'EEE'),
    summary() {
      const condition = words.condition(report.current);
      const firstWet = report.hours.slice(0, RAIN_NOTICE_HOURS).find(isWet);
      if (!firstWet || isWet(report.current)) return condition;

      return t('weather.rainFrom', { condition, hour: words.hour(firstWet) });
    },
    age() {
      const minutes = report.minutesOld;

      if (minutes < 1) return t('weather.updatedNow');
      if (minutes < 60) return t('weather.updatedMinutesAgo', { minutes });
      return t('weather.updatedHoursAgo', { count: Math.floor(minutes / 60) });
    },
  };

  return words;
}

function isWet(hour: WeatherHour): boolean {
  return WET_CONDITIONS.includes(hour.condition);
}
