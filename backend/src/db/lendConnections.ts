import type { Pool, PoolClient } from 'pg';

type Lend<Lent> = <Result>(work: (lent: Lent) => Promise<Result>) => Promise<Result>;

/**
 * Drizzle never gives a connection back to the pool when its `begin` fails, so cut connections
 * would use the pool up for good. This lends one, as `equip` made it ready on its first use.
 */
export function lendConnections<Lent>(
  pool: Pool,
  equip: (connection: PoolClient) => Lent,
): Lend<Lent> {
  const equipped = new WeakMap<PoolClient, Lent>();

  return async work => {
    const connection = await pool.connect();
    const lent = equipped.get(connection) ?? equip(connection);
    equipped.set(connection, lent);

    return work(lent).finally(() => connection.release());
  };
}
