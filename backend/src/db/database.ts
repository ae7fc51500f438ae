import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type {
  PgDatabase,
  PgPreparedQuery,
  PgTransactionConfig,
  PreparedQueryConfig,
} from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import type { PoolClient } from 'pg';

import { IN_FLIGHT } from '../config/inFlight';
import type { Logger } from '../config/logger';
import { MIGRATIONS_FOLDER } from '../folders';
import { createTurns } from '../turns';
import { toIsoTime } from './columns';
import { withSetupLock } from './locks';
import { memberRole } from './policies';
import { createPool, GENERAL_POOL, HOT_POOL, STATEMENT_DEADLINE_MS } from './pools';
import { firstOrNotFound } from './rows';

export type Queries = PgDatabase<NodePgQueryResultHKT>;

export type Prepared<Row> = PgPreparedQuery<PreparedQueryConfig & { execute: Row[] }>;

/** A query that can be run as it is, or prepared. */
export type Query<Row> = PromiseLike<Row[]> & { prepare(name: string): Prepared<Row> };

/**
 * Gives a busy query, built once for each connection. `build` is a module's own function, and
 * ends in Drizzle's `prepare` with a name that no other query has.
 */
export type GetPrepared = <Query>(build: (db: Queries) => Query) => Query;

interface Connection {
  db: Queries;
  prepared: GetPrepared;
}

/** For several reads that must all see the same moment. */
export const ONE_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

export interface Database {
  /** Bypasses every access rule. For sign-in, jobs and operator commands. */
  asOwner: Queries;
  /** The same, on the connections that are kept for `hotPath.ts` and for finding sessions. */
  hot: Queries;
  /** As the owner too. On a pool, Drizzle loses a connection whose `begin` fails. */
  inTransaction<Result>(work: (asOwner: Queries) => Promise<Result>): Promise<Result>;
  /** The same for work that begins several transactions itself. */
  withConnection<Result>(work: (asOwner: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `work` in one transaction in which the access rules bind the given member. */
  asMember<Result>(
    memberId: string,
    work: (db: Queries, prepared: GetPrepared, startedAt: string) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
  close(): Promise<unknown>;
}

/** Connects, brings the schema up to date, and checks that the access rules are in force. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = createPool(url, logger, GENERAL_POOL);
  const hotPool = createPool(url, logger, HOT_POOL);
  const connections = new WeakMap<PoolClient, Connection>();
  const turns = createTurns(IN_FLIGHT.transactions);

  async function borrow<Result>(work: (lent: Connection) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const connection = connections.get(client) ?? toConnection(client);
    connections.set(client, connection);

    return work(connection).finally(() => client.release());
  }

  const database: Database = {
    asOwner: drizzle(pool),
    hot: drizzle(hotPool),
    inTransaction: work => borrow(({ db }) => db.transaction(work)),
    withConnection: work => borrow(({ db }) => work(db)),
    asMember: (memberId, work, config) =>
      turns.take(memberId, () =>
        borrow(({ db, prepared }) =>
          db.transaction(async transaction => {
            const rows = await prepared(becomeMember).execute({ memberId });

            return work(transaction, prepared, firstOrNotFound(rows).now);
          }, config),
        ),
      ),
    close: () => Promise.all([pool.end(), hotPool.end()]),
  };

  await withSetupLock(url, client =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER }),
  );
  await database.asMember('', assertRowSecurity);

  return database;
}

function toConnection(client: PoolClient): Connection {
  const db = drizzle(client);
  const prepare: GetPrepared = build => build(db);

  return { db, prepared: memoize(prepare) };
}

/** Each setting lasts until the transaction ends. */
function becomeMember(db: Queries): Prepared<{ now: string }> {
  return db
    .select({
      now: sql`now()`.mapWith(toIsoTime),
      role: sql`set_config('role', ${memberRole.name}, true)`,
      deadline: sql`set_config('statement_timeout', ${STATEMENT_DEADLINE_MS}, true)`,
    })
    .from(sql`set_config('tapri.member_id', ${sql.placeholder('memberId')}, true)`)
    .prepare('become_member');
}

async function assertRowSecurity(db: Queries): Promise<void> {
  const { rows } = await db.execute(sql`select row_security_active('messages') as active`);

  if (!rows[0]?.active) {
    throw new Error(`The role ${memberRole.name} must not be a superuser or have BYPASSRLS.`);
  }
}
