import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { range } from 'es-toolkit';

import { fromDay, toDay } from '@shared/utils/days';

/** The longest chart, and so all that the phone downloads. */
export const DAYS_KEPT = 30;

export function shiftDay(day: string, days: number): string {
  return toDay(addDays(fromDay(day), days));
}

export function daysBetween(earlier: string, later: string): number {
  return differenceInCalendarDays(fromDay(later), fromDay(earlier));
}

/** `count` days that end with `lastDay`, oldest first. */
export function daysUpTo(lastDay: string, count: number): string[] {
  return range(1 - count, 1).map(offset => shiftDay(lastDay, offset));
}
