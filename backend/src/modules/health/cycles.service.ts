import { RUNNING_DAYS, type CycleLog, type Period } from '@tapri/contract';
import { and, desc, eq, gte, lte, ne, sql, type SQL } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { lockHealthSettings } from './health.service';
import { cycleLogs } from './health.tables';

export function listCycleLogs(me: Actor): Promise<CycleLog[]> {
  return me.db
    .select()
    .from(cycleLogs)
    .where(eq(cycleLogs.profile_id, me.id))
    .orderBy(desc(cycleLogs.start_date));
}

/** A repeat, as after a lost answer, gets the first log. */
export async function addCycleLog(me: Actor, period: Period): Promise<CycleLog> {
  await lockWhileTracking(me);

  const repeated = (await listCycleLogs(me)).find(log => isEqual(log, { ...log, ...period }));
  if (repeated) return repeated;

  await assertNoOverlap(me, period);

  return me.db
    .insert(cycleLogs)
    .values({ ...period, profile_id: me.id })
    .returning()
    .then(firstOrNotFound);
}

export async function changeCycleLog(me: Actor, id: string, period: Period): Promise<CycleLog> {
  const isThisLog = eq(cycleLogs.id, id);

  await me.db.select().from(cycleLogs).where(isThisLog).then(firstOrNotFound);
  await lockWhileTracking(me);
  await assertNoOverlap(me, period, id);

  return me.db.update(cycleLogs).set(period).where(isThisLog).returning().then(firstOrNotFound);
}

export async function deleteCycleLog(me: Actor, id: string): Promise<void> {
  await me.db.delete(cycleLogs).where(eq(cycleLogs.id, id)).returning().then(firstOrNotFound);
  await me.record('cycle-deleted', id);
  me.emit([me.id], 'health.cleared', {});
}

async function lockWhileTracking(me: Actor): Promise<void> {
  const { cycle_tracking } = await lockHealthSettings(me);
  if (!cycle_tracking) throw new Refusal('cycle_tracking_off');
}

function lastDayOf({ start_date, end_date }: Period | typeof cycleLogs): SQL {
  return sql`coalesce(${end_date}::date, ${start_date}::date + ${RUNNING_DAYS - 1}::int)`;
}

async function assertNoOverlap(me: Actor, period: Period, replacedId?: string): Promise<void> {
  const overlaps = and(
    eq(cycleLogs.profile_id, me.id),
    lte(cycleLogs.start_date, lastDayOf(period)),
    gte(lastDayOf(cycleLogs), period.start_date),
    replacedId ? ne(cycleLogs.id, replacedId) : undefined,
  );
  if ((await me.db.$count(cycleLogs, overlaps)) > 0) {
    throw new Refusal('period_overlaps', { start_date: 'period_overlaps' });
  }
}
