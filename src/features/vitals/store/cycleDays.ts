import { predictNextStart, RUNNING_DAYS, type CycleLog } from '@tapri/contract';
import { mean, range } from 'es-toolkit';

import { daysBetween, shiftDay } from './days';

const USUAL_PERIOD_DAYS = 5;
const PERIODS_AVERAGED = 6;

/** A recent period without an end is still going. Of an older one only the first day is known. */
function lastDayOf({ start_date, end_date }: CycleLog, today: string): string {
  if (end_date) return end_date;

  return daysBetween(start_date, today) < RUNNING_DAYS ? today : start_date;
}

export function logCovering(logs: CycleLog[], day: string, today: string): CycleLog | undefined {
  return logs.find(
    log => log.start_date === day || (log.start_date < day && day <= lastDayOf(log, today)),
  );
}

/** The days of the next period, which is taken to last as long as the recent ones did. */
export function predictedDays(logs: CycleLog[]): string[] {
  const start = predictNextStart(logs);
  if (!start) return [];

  const lengths = logs
    .flatMap(log => (log.end_date ? [daysBetween(log.start_date, log.end_date) + 1] : []))
    .slice(0, PERIODS_AVERAGED);
  const length = lengths.length > 0 ? Math.round(mean(lengths)) : USUAL_PERIOD_DAYS;

  return range(length).map(offset => shiftDay(start, offset));
}
