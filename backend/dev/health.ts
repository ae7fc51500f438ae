import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';

import type { Database } from '../src/db/database';
import { cycleLogs, vitalEntries } from '../src/modules/health/health.tables';
import { profiles } from '../src/modules/profiles/profiles.tables';

const DAY_MS = 24 * 60 * 60_000;
const CYCLE_DAYS = 29;
const PERIOD_DAYS = 5;

export function daysAgo(count: number): string {
  return new Date(Date.now() - count * DAY_MS).toISOString().slice(0, 10);
}

/** Gives a member a made-up check-in for each of `ages`, counted in days before today. */
export async function insertCheckIns(
  { asOwner }: Database,
  profile_id: string,
  ages: number[],
): Promise<void> {
  await asOwner.insert(vitalEntries).values(
    ages.map(age => ({
      profile_id,
      day: daysAgo(age),
      sleep_h: Math.round(14 + 3 * Math.sin(age * 1.3)) / 2,
      mood: Math.round(3.6 + 1.3 * Math.sin(age * 0.9)),
      energy: Math.round(3.2 + 1.4 * Math.cos(age * 0.7)),
      water_glasses: Math.round(6 + 2.5 * Math.sin(age * 2.2)),
    })),
  );
}

/** Turns a member's cycle tracking on, and logs regular periods over the last `days` days. */
export async function insertPeriods(
  { asOwner }: Database,
  profile_id: string,
  days: number,
): Promise<void> {
  await asOwner.update(profiles).set({ cycle_tracking: true }).where(eq(profiles.id, profile_id));
  await asOwner.insert(cycleLogs).values(
    range(PERIOD_DAYS, days, CYCLE_DAYS).map(age => ({
      profile_id,
      start_date: daysAgo(age),
      end_date: daysAgo(age - PERIOD_DAYS + 1),
      symptoms: age % 2 === 0 ? ['headache'] : ['cramps', 'tiredness'],
    })),
  );
}
