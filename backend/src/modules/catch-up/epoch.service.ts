import { sql } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { epochs } from './epoch.tables';

// A dump carries the row along, but never into the same table of the same database and cluster.
const EPOCH = sql<string>`left(md5(concat_ws(' ',
  ${epochs.id}, tableoid, xmin,
  (select oid from pg_database where datname = current_database()),
  (select system_identifier from pg_control_system()))), 16)`;

/** Names this life of the database. It changes whenever committed changes may have been undone. */
export async function readEpoch(asOwner: Queries): Promise<string> {
  const [current] = await asOwner.select({ epoch: EPOCH }).from(epochs);
  if (current) return current.epoch;

  await asOwner.insert(epochs).values({}).onConflictDoNothing();
  return readEpoch(asOwner);
}
