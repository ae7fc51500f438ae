import { sql } from 'drizzle-orm';

import { toIsoTime } from './columns';
import type { Queries } from './database';
import { firstOrNotFound } from './rows';

/** The time by the database's clock, which every stored time and deadline follows. */
export async function readClock(db: Queries): Promise<string> {
  const { rows } = await db.execute<{ time: string }>(sql`select clock_timestamp() as time`);

  return toIsoTime(firstOrNotFound(rows).time);
}
