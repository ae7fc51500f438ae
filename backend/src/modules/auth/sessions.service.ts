import { createHash, randomBytes } from 'node:crypto';

import type { SignIn } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { inGroups } from '../../db/inGroups';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import type { Realtime } from '../../socket/realtime';
import { record, type Stores } from '../journal/journal.service';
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

export function prepareAuthenticate({ hot }: Database): (token: unknown) => Promise<Session> {
  const query = hot
    .select({
      hash: sessions.token_hash,
      session: {
        id: sessions.id,
        account_id: sessions.account_id,
        has_profile: sql<boolean>`${profiles.id} is not null`,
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
