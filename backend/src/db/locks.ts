import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client } from 'pg';

const SETUP = 'tapri setup';
const BACKUP = 'tapri backup';

type Work = (holder: Client) => Promise<unknown>;

/** Lets processes that start together take turns at changing the schema. */
export function withSetupLock(url: string, work: Work): Promise<void> {
  return withLock(SETUP, url, work);
}

/** No file is purged while `work` runs. */
export function withBackupLock(url: string, work: Work): Promise<void> {
  return withLock(BACKUP, url, work);
}

/** When none is, none can start before the transaction ends. */
export async function isBackupUnderWay(db: Pick<NodePgDatabase, 'execute'>): Promise<boolean> {
  const { rows } = await db.execute(
    sql`select pg_try_advisory_xact_lock_shared(hashtext(${BACKUP})) as is_free`,
  );

  return !rows[0]?.is_free;
}

async function withLock(name: string, url: string, work: Work): Promise<void> {
  const holder = new Client(url);
  await holder.connect();

  try {
    await holder.query('select pg_advisory_lock(hashtext($1))', [name]);
    await work(holder);
  } finally {
    // The lock goes with its connection, also when the process is killed.
    await holder.end();
  }
}
