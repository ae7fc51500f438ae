import type { List, SentCheckIn, VitalEntry, VitalsRange } from '@tapri/contract';
import { and, eq, gt, gte, lte } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import { firstOrNotFound, pageOf } from '../../db/rows';
import { assertNotClearedSince, lockHealthSettings } from './health.service';
import { vitalEntries } from './health.tables';

const PAGE_SIZE = 366;

export async function listVitals(
  me: Actor,
  { from, to, cursor }: VitalsRange,
): Promise<List<VitalEntry>> {
  const rows = await me.db
    .select()
    .from(vitalEntries)
    .where(
      and(
        eq(vitalEntries.profile_id, me.id),
        from ? gte(vitalEntries.day, from) : undefined,
        to ? lte(vitalEntries.day, to) : undefined,
        cursor ? gt(vitalEntries.day, cursor) : undefined,
      ),
    )
    .orderBy(vitalEntries.day)
    .limit(PAGE_SIZE + 1);

  return pageOf(rows, PAGE_SIZE, entry => entry.day);
}

export async function saveCheckIn(
  me: Actor,
  day: string,
  { health_cleared_at, untouched = [], ...checkIn }: SentCheckIn,
): Promise<VitalEntry> {
  assertNotClearedSince(await lockHealthSettings(me), health_cleared_at);

  return me.db
    .insert(vitalEntries)
    .values({ ...checkIn, profile_id: me.id, day })
    .onConflictDoUpdate({
      target: [vitalEntries.profile_id, vitalEntries.day],
      set: omit(checkIn, untouched),
    })
    .returning()
    .then(firstOrNotFound);
}
