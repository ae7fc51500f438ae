import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export function toIsoTime(value: string): string {
  return new Date(value).toISOString();
}

/** A time to the millisecond, read as the ISO string that the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIsoTime,
});

export const NOW = sql`now()`;

export function minutesFromNow(minutes: number): SQL {
  return sql`now() + make_interval(mins => ${minutes})`;
}

export function daysFromNow(days: number): SQL {
  return minutesFromNow(days * 24 * 60);
}
