import type { Condition, Weather, WeatherHour } from '@tapri/contract';

import type { Gradient } from '@shared/theme/tokens';

const LOW_SUN_HOURS = { until: 8, from: 17 };

const COVERED_SKIES: Partial<Record<Condition, { day: Gradient; night: Gradient }>> = {
  cloudy: { day: 'cloud', night: 'night' },
  fog: { day: 'cloud', night: 'night' },
  snow: { day: 'cloud', night: 'night' },
  drizzle: { day: 'rain', night: 'storm' },
  rain: { day: 'rain', night: 'storm' },
  storm: { day: 'storm', night: 'storm' },
};

/** The colours of the sky over a place now, by its own clock. */
export function skyOf({ current, utc_offset_s }: Weather): Gradient {
  const covered = COVERED_SKIES[current.condition];
  if (!current.is_day) return covered?.night ?? 'night';
  if (covered) return covered.day;

  const hour = new Date(Date.parse(current.time) + utc_offset_s * 1000).getUTCHours();
  return hour < LOW_SUN_HOURS.until || hour >= LOW_SUN_HOURS.from ? 'dawn' : 'day';
}

/** A clear sky is called sunny by day. */
export function conditionOf({ condition, is_day }: WeatherHour): Condition | 'sunny' {
  return condition === 'clear' && is_day ? 'sunny' : condition;
}
