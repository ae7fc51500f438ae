import { Client } from 'pg';

/** Lets a journey do what no member can, such as making time pass. */
export async function runSql(url: string, statement: string, values: string[]): Promise<void> {
  const client = new Client(url);

  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}
