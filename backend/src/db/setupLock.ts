import { Client } from 'pg';

/** Lets processes that start together take turns at changing the schema. */
export async function withSetupLock(url: string, work: () => Promise<unknown>): Promise<void> {
  const holder = new Client(url);
  await holder.connect();

  try {
    await holder.query("select pg_advisory_lock(hashtext('tapri setup'))");
    await work();
  } finally {
    // The lock goes with its connection, also when the process is killed.
    await holder.end();
  }
}
