import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import type { PoolClient, QueryConfig, QueryResult } from 'pg';

// PostgreSQL holds a plan for each, for as long as the connection lasts.
const MAX_STATEMENTS = 300;

export type Prepared<Row> = PgPreparedQuery<PreparedQueryConfig & { execute: Row[] }>;

/** For a query that runs all day and is slow to build. `build` must be a module's own function. */
export type BuildOnce = <Query>(build: (db: NodePgDatabase) => Query) => Query;

/**
 * Gives each statement a name, so that the connection keeps it prepared. Under the policies,
 * planning a query takes longer than running it.
 */
export function preparingDrizzle(connection: PoolClient): {
  db: NodePgDatabase;
  buildOnce: BuildOnce;
} {
  const names = new Map<string, string>();

  function query(statement: QueryConfig, values: unknown[]): Promise<QueryResult> {
    if (!names.has(statement.text) && names.size < MAX_STATEMENTS) {
      names.set(statement.text, `statement_${names.size}`);
    }

    return connection.query({ ...statement, name: names.get(statement.text) }, values);
  }

  const db = drizzle({ client: { query } as PoolClient });
  const build: BuildOnce = buildQuery => buildQuery(db);

  return { db, buildOnce: memoize(build) };
}
