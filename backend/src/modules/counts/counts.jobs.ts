import { and, lt, ne } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { noteActiveMembers, TODAY } from './counts.service';
import { dailyCounts } from './counts.tables';

/** Notes today's active members, and forgets which numbers and addresses asked on earlier days. */
export async function keepDailyCounts({ database }: ServerOptions): Promise<void> {
  const db = database.asOwner;

  await noteActiveMembers(db);
  await db.delete(dailyCounts).where(and(lt(dailyCounts.day, TODAY), ne(dailyCounts.key, '')));
}
