import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

/**
 * Drizzle never gives a connection back to the pool when its `begin` fails, so cut connections
 * would use the pool up for good. Here each transaction is lent its connection.
 */
export function pooledDrizzle(pool: Pool): NodePgDatabase {
  const pooled = drizzle(pool);
  const byConnection = new WeakMap<PoolClient, NodePgDatabase>();

  pooled.transaction = async (work, config) => {
    const connection = await pool.connect();
    const db = byConnection.get(connection) ?? drizzle(connection);
    byConnection.set(connection, db);

    return db.transaction(work, config).finally(() => connection.release());
  };

  return pooled;
}
