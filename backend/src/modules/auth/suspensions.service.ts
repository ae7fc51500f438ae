import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { actions, isSuspending } from '../moderation/actions.tables';
import { accounts } from './auth.tables';
import { keyedHash } from './keyedHash';

export function isSuspended(memberId: Column): SQL<boolean> {
  return sql`exists (select from ${actions} where ${and(eq(actions.profile_id, memberId), isSuspending)})`;
}

/** Refuses the number or email of an account that was deleted while it was suspended. */
export async function assertMayJoin(
  db: Queries,
  codeSecret: string,
  identifier: string,
): Promise<void> {
  const isTheirs = eq(actions.identifier_hash, keyedHash(codeSecret, identifier));
  if ((await db.$count(actions, and(isTheirs, isSuspending))) === 0) return;

  const hasAccount = (await db.$count(accounts, eq(accounts.identifier, identifier))) > 0;
  if (!hasAccount) throw new Refusal('identifier_banned');
}
