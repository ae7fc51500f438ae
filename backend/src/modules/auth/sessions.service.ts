import { createHash, randomBytes } from 'node:crypto';

import type { SignIn } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import { ownProfileFields, profiles } from '../profiles/profiles.tables';
import { accounts, sessions } from './auth.tables';

const TOKEN_BYTES = 32;

export interface Session {
  id: string;
  account_id: string;
  has_profile: boolean;
}

/** Signs in someone who has proved their identifier, and opens an account if they have none. */
export async function startSession(
  { asOwner }: Database,
  identifier: string,
  device_name?: string,
): Promise<SignIn> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');

  const account = await asOwner
    .insert(accounts)
    .values({ identifier })
    .onConflictDoUpdate({ target: accounts.identifier, set: { identifier } })
    .returning()
    .then(firstOrNotFound);
  await asOwner
    .insert(sessions)
    .values({ account_id: account.id, token_hash: hashToken(token), device_name });

  const [profile] = await asOwner
    .select(ownProfileFields)
    .from(profiles)
    .where(eq(profiles.id, account.id));
  return { token, profile: profile ?? null };
}

export async function findSession({ asOwner }: Database, token: string): Promise<Session | null> {
  const [session] = await asOwner
    .select({
      id: sessions.id,
      account_id: sessions.account_id,
      has_profile: sql<boolean>`${profiles.id} is not null`,
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.account_id))
    .where(eq(sessions.token_hash, hashToken(token)))
    .prepare('find_session')
    .execute();

  return session ?? null;
}

export async function endSession({ database, realtime }: Context, id: string): Promise<void> {
  await database.asOwner.delete(sessions).where(eq(sessions.id, id));

  realtime.disconnectSession(id);
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
