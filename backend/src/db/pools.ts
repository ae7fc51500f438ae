import { Pool, type PoolConfig } from 'pg';

import { describeError, type Logger } from '../config/logger';

export const STATEMENT_DEADLINE_MS = 5000;

const CONNECT_TIMEOUT_MS = 10_000;
// A connection's prepared statements go with it, so a quiet spell should not close it.
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** A job's statement may run for long, so only a member's transaction sets a deadline for one. */
export const GENERAL_POOL: PoolConfig = { max: 8, lock_timeout: 2000 };

/** Kept for sends, receipts and the like, which share round trips and so can hardly wait. */
export const HOT_POOL: PoolConfig = {
  max: 8,
  lock_timeout: 100,
  statement_timeout: STATEMENT_DEADLINE_MS,
};

export function createPool(url: string, logger: Logger, config: PoolConfig): Pool {
  const pool = new Pool({
    ...config,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Policies inflate a plan's estimated cost until compiling it takes longer than running it.
    options: '-c jit=off',
  });

  // Without a listener, a connection that breaks ends the process. The client reports every
  // break, and the pool repeats those of its idle clients.
  pool.on('connect', client => {
    client.on('error', error => logger.warn('database connection lost', describeError(error)));
  });
  pool.on('error', () => undefined);

  return pool;
}
