import { eq } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { accounts } from './auth.tables';
import { TERMS_VERSION } from './termsVersion';

export async function findAccountId(db: Queries, identifier: string): Promise<string | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.identifier, identifier));

  return account?.id;
}

export async function acceptTerms(db: Queries, accountId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ terms_version: TERMS_VERSION, terms_accepted_at: NOW })
    .where(eq(accounts.id, accountId));
}
