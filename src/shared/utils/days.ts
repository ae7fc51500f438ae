import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The phone's own date as `YYYY-MM-DD`. It never passes through UTC. */
export function toDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Local midnight of a `YYYY-MM-DD`, which `new Date` would read as midnight in UTC. */
export function fromDay(day: string): Date {
  return parseISO(day);
}
