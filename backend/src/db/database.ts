import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { describeError, type Logger } from '../config/logger';
import { MIGRATIONS_FOLDER } from '../folders';
import { lendConnections } from './lendConnections';
import { memberRole } from './policies';
import { preparingDrizzle, type BuildOnce } from './preparingDrizzle';
import { withSetupLock } from './setupLock';

const CONNECT_TIMEOUT_MS = 10_000;
// A connection's prepared statements go with it, so a quiet spell should not close it.
const IDLE_TIMEOUT_MS = 5 * 60_000;

export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** For several reads that must all see the same moment. */
export const ONE_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

export interface Database {
  /** Bypasses every access rule. For sign-in, jobs and operator commands. */
  asOwner: Queries;
  /** Runs `work` in one transaction in which the access rules bind the given member. */
  asMember<Result>(
    memberId: string,
    work: (db: Queries, buildOnce: BuildOnce) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Connects, brings the schema up to date, and checks that the access rules are in force. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = createPool(url, logger);
  const lendToOwner = lendConnections(pool, connection => drizzle(connection));
  const lendToMember = lendConnections(pool, preparingDrizzle);

  const owner: Queries = drizzle(pool);
  owner.transaction = (work, config) => lendToOwner(db => db.transaction(work, config));

  const database: Database = {
    asOwner: owner,
    asMember: (memberId, work, config) =>
      lendToMember(({ db, buildOnce }) =>
        db.transaction(async transaction => {
          await transaction.execute(sql`
            select set_config('role', ${memberRole.name}, true),
                   set_config('tapri.member_id', ${memberId}, true)`);
          return work(transaction, buildOnce);
        }, config),
      ),
    close: () => pool.end(),
  };

  await withSetupLock(url, () => migrate(owner, { migrationsFolder: MIGRATIONS_FOLDER }));
  await database.asMember('', assertRowSecurity);

  return database;
}

function createPool(url: string, logger: Logger): Pool {
  const pool = new Pool({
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

async function assertRowSecurity(db: Queries): Promise<void> {
  const { rows } = await db.execute(sql`select row_security_active('messages') as active`);

  if (!rows[0]?.active) {
    throw new Error(`The role ${memberRole.name} must not be a superuser or have BYPASSRLS.`);
  }
}
