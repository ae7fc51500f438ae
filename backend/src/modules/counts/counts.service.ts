import { and, count, eq, gt, sql, sum, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import { attachments } from '../media/media.tables';
import { profiles } from '../profiles/profiles.tables';
import { dailyCounts } from './counts.tables';

type CountName = (typeof dailyCounts.$inferSelect)['name'];

export interface DayFigures {
  day: string;
  signUps: number;
  activeMembers: number;
  texts: number;
  /** Of the files that are still stored. */
  bytesAdded: number;
}

const { day, name, key } = dailyCounts;

export const TODAY = dayInIndia(NOW);

function dayInIndia(time: Column | SQL): SQL<string> {
  return sql`(${time} at time zone 'Asia/Kolkata')::date`;
}

/** Returns the new count, and holds its row until the transaction ends. */
export async function addTexts(db: Queries, amount: number, whose = ''): Promise<number> {
  const row = await db
    .insert(dailyCounts)
    .values({ day: TODAY, name: 'texts', key: whose, count: Math.max(amount, 0) })
    .onConflictDoUpdate({
      target: [day, name, key],
      set: { count: sql`greatest(${dailyCounts.count} + ${amount}, 0)` },
    })
    .returning()
    .then(firstOrNotFound);

  return row.count;
}

export async function countTodaysTexts(db: Queries): Promise<number> {
  const [row] = await db
    .select()
    .from(dailyCounts)
    .where(and(eq(day, TODAY), eq(name, 'texts'), eq(key, '')));

  return row?.count ?? 0;
}

/** Only each member's latest visit is stored, so a day's figure has to be taken on that day. */
export async function noteActiveMembers(db: Queries): Promise<void> {
  const active = await db.$count(profiles, eq(dayInIndia(profiles.last_seen), TODAY));

  await db
    .insert(dailyCounts)
    .values({ day: TODAY, name: 'active members', count: active })
    .onConflictDoUpdate({ target: [day, name, key], set: { count: active } });
}

/** Today and the days before it, newest first. */
export async function readFigures(db: Queries, days: number): Promise<DayFigures[]> {
  const before = sql`${TODAY} - ${days}::int`;

  async function totalsByDay(time: PgColumn, total: SQL): Promise<Map<string, number>> {
    const itsDay = dayInIndia(time);
    const rows = await db
      .select({ day: itsDay, total: total.mapWith(Number) })
      .from(time.table)
      .where(gt(itsDay, before))
      .groupBy(itsDay);

    return new Map(rows.map(row => [row.day, row.total]));
  }

  const signUps = await totalsByDay(profiles.created_at, count());
  const bytes = await totalsByDay(attachments.created_at, sum(attachments.size_bytes));
  const noted = await db
    .select()
    .from(dailyCounts)
    .where(and(gt(day, before), eq(key, '')));
  const notedOn = (date: string, what: CountName): number =>
    noted.find(row => row.day === date && row.name === what)?.count ?? 0;

  const { rows } = await db.execute<{ date: string }>(
    sql`select ${TODAY} - back as date from generate_series(0, ${days - 1}::int) back`,
  );
  return rows.map(({ date }) => ({
    day: date,
    signUps: signUps.get(date) ?? 0,
    activeMembers: notedOn(date, 'active members'),
    texts: notedOn(date, 'texts'),
    bytesAdded: bytes.get(date) ?? 0,
  }));
}

export async function measureStorage(db: Queries, filter?: SQL): Promise<number> {
  const [stored] = await db
    .select({ bytes: sum(attachments.size_bytes) })
    .from(attachments)
    .where(filter);

  return Number(stored?.bytes ?? 0);
}
