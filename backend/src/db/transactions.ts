import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

/**
 * Drizzle never gives a connection back to the pool when its `begin` fails, so cut connections
 * would use the pool up for good. Here each transaction is lent its connection.
 */
export function transactionsOn(
  pool: Pool,
  drizzleOn: (connection: PoolClient) => NodePgDatabase,
): NodePgDatabase['transaction'] {
  const byConnection = new WeakMap<PoolClient, NodePgDatabase>();

  return async (work, config) => {
    const connection = await pool.connect();
    const db = byConnection.get(connection) ?? drizzleOn(connection);
    byConnection.set(connection, db);

    return db.transaction(work, config).finally(() => connection.release());
  };
}
