import { Client } from 'pg';

/** For what no member can do, such as making time pass. */
export async function runSql(statement: string, values: unknown[]) {
  const client = new Client(process.env.JOURNEY_DATABASE_URL);

  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}
