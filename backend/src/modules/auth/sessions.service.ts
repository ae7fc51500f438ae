import { createHash, randomBytes } from 'node:crypto';

import { CODE_LIFETIME_MINUTES, type CodeAttempt, type SignIn } from '@tapri/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Stores } from '../../context';
import { minutesFromNow } from '../../db/columns';
import type { Database } from '../../db/database';
import { inGroups } from '../../db/inGroups';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import type { Realtime } from '../../socket/realtime';
import { record } from '../journal/journal.service';
import { ownProfileFields, profiles } from '../profiles/profiles.tables';
import { accounts, sessions } from './auth.tables';
import { isSuspended } from './suspensions.service';

const TOKEN_BYTES = 32;

export interface Session {
  id: string;
  account_id: string;
  has_profile: boolean;
  is_suspended: boolean;
}

/** Signs in someone who has proved their identifier, and opens an account if they have none. */
export async function startSession(
  database: Database,
  identifier: string,
  attempt?: CodeAttempt,
): Promise<SignIn> {
  const token = newToken();

  const account = await database.asOwner
    .insert(accounts)
    .values({ identifier })
    .onConflictDoUpdate({ target: accounts.identifier, set: { identifier } })
    .returning()
    .then(firstOrNotFound);
  await database.asOwner.insert(sessions).values({
    account_id: account.id,
    token_hash: hashToken(token),
    attempt_hash: attempt && hashAttempt(attempt),
    device_name: attempt?.device_name,
  });

  return { token, profile: await profileOf(database, account.id) };
}

/** Gives a new token for the session that this same attempt has just started, if it did. */
export async function repeatSignIn(
  database: Database,
  attempt: CodeAttempt,
): Promise<SignIn | null> {
  const attemptHash = hashAttempt(attempt);
  if (!attemptHash) return null;

  const token = newToken();
  const isRecent = gt(sessions.created_at, minutesFromNow(-CODE_LIFETIME_MINUTES));
  const [session] = await database.asOwner
    .update(sessions)
    .set({ token_hash: hashToken(token) })
    .where(and(eq(sessions.attempt_hash, attemptHash), isRecent))
    .returning();

  return session ? { token, profile: await profileOf(database, session.account_id) } : null;
}

async function profileOf({ asOwner }: Database, id: string): Promise<SignIn['profile']> {
  const [profile] = await asOwner
    .select(ownProfileFields)
    .from(profiles)
    .where(eq(profiles.id, id));

  return profile ?? null;
}

function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

function hashAttempt({ identifier, code, attempt_id }: CodeAttempt): string | null {
  return attempt_id ? hashToken(`${identifier}:${code}:${attempt_id}`) : null;
}

export function prepareAuthenticate({ hot }: Database): (token: unknown) => Promise<Session> {
  const query = hot
    .select({
      hash: sessions.token_hash,
      session: {
        id: sessions.id,
        account_id: sessions.account_id,
        has_profile: sql<boolean>`${profiles.id} is not null`,
        is_suspended: isSuspended(sessions.account_id),
      },
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.account_id))
    // The sub-select hides how many there are, so that one plan serves every group.
    .where(sql`${sessions.token_hash} = any((select ${sql.placeholder('hashes')}::text[])::text[])`)
    .prepare('find_sessions');

  const findSession = inGroups(async (hashes: string[]) => {
    const rows = await query.execute({ hashes });

    return hashes.map(hash => rows.find(row => row.hash === hash)?.session);
  });

  return async token => {
    const session = typeof token === 'string' && (await findSession(hashToken(token)));
    if (!session) throw new Refusal('unauthorized');

    return session;
  };
}

export async function endSession(
  context: Stores & { realtime: Realtime },
  id: string,
): Promise<void> {
  await context.database.asOwner.delete(sessions).where(eq(sessions.id, id));

  context.realtime.disconnectSession(id);
  await record(context, 'session-ended', id);
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
