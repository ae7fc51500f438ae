import type { CatchUp } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { inGroups } from '../../db/inGroups';
import { MARKS_CURSOR } from '../receipts/receipts.service';
import { epochs } from './epoch.tables';

type Standing = Pick<CatchUp, 'epoch' | 'marks_cursor'>;

// A dump carries the row along, but never into the same table of the same database and cluster.
const EPOCH = sql<string>`left(md5(concat_ws(' ',
  ${epochs.id}, tableoid, xmin,
  (select oid from pg_database where datname = current_database()),
  (select system_identifier from pg_control_system()))), 16)`;

/** An epoch names this life of the database. It changes whenever commits may have been undone. */
export function prepareReadEpoch({ hot, asOwner }: Database): () => Promise<Standing> {
  const query = hot
    .select({ epoch: EPOCH, marks_cursor: MARKS_CURSOR })
    .from(epochs)
    .prepare('epoch');

  async function read(): Promise<Standing> {
    const [standing] = await query.execute();
    if (standing) return standing;

    await asOwner.insert(epochs).values({}).onConflictDoNothing();
    return read();
  }

  return inGroups<void, Standing>(async callers => {
    const standing = await read();

    return callers.map(() => standing);
  });
}
