import { eq } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { accounts } from './auth.tables';

export async function findAccountId(db: Queries, identifier: string): Promise<string | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.identifier, identifier));

  return account?.id;
}
