import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PoolClient, QueryConfig, QueryResult } from 'pg';

// PostgreSQL holds a plan for each, for as long as the connection lasts.
const MAX_STATEMENTS = 300;

/**
 * Gives each statement a name, so that the connection keeps it prepared. Under the policies,
 * planning a query takes longer than running it.
 */
export function preparingDrizzle(connection: PoolClient): NodePgDatabase {
  const names = new Map<string, string>();

  function query(statement: QueryConfig, values: unknown[]): Promise<QueryResult> {
    if (!names.has(statement.text) && names.size < MAX_STATEMENTS) {
      names.set(statement.text, `statement_${names.size}`);
    }

    return connection.query({ ...statement, name: names.get(statement.text) }, values);
  }

  return drizzle({ client: { query } as PoolClient });
}
