import { predictNextStart } from '@tapri/contract';
import { range } from 'es-toolkit';

import { fromDay } from '@shared/utils/days';

import { shiftDay } from './days';
import type { HealthState } from './healthState';

// They are renewed whenever the app opens, so they end two weeks after it last did.
const DAYS_AHEAD = 14;
const DAYS_BEFORE_PERIOD = 2;
const PERIOD_HOUR = 10;

function timeOn(day: string, hour: number): number {
  return fromDay(day).setHours(hour);
}

export function checkInReminders(today: string, hour: number, isDueToday: boolean): number[] {
  return range(isDueToday ? 0 : 1, DAYS_AHEAD).map(offset => timeOn(shiftDay(today, offset), hour));
}

export function periodReminders({ cycleLogs }: HealthState): number[] {
  const start = predictNextStart(cycleLogs);

  return start ? [timeOn(shiftDay(start, -DAYS_BEFORE_PERIOD), PERIOD_HOUR)] : [];
}
