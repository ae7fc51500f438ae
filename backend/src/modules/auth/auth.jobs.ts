import { and, eq, gt, lte, notExists } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { daysFromNow } from '../../db/columns';
import { profiles } from '../profiles/profiles.tables';
import { accounts, sessions, signInCodes } from './auth.tables';

const A_DAY_AGO = daysFromNow(-1);

/** Forgets the number or email of anyone who never used their code, or never made a profile. */
export async function purgeAbandonedSignIns({ database }: ServerOptions): Promise<void> {
  const db = database.asOwner;
  const itsProfile = db.select().from(profiles).where(eq(profiles.id, accounts.id));
  const aRecentSession = db
    .select()
    .from(sessions)
    .where(and(eq(sessions.account_id, accounts.id), gt(sessions.created_at, A_DAY_AGO)));

  await db.delete(signInCodes).where(lte(signInCodes.expires_at, A_DAY_AGO));
  await db
    .delete(accounts)
    .where(
      and(lte(accounts.created_at, A_DAY_AGO), notExists(itsProfile), notExists(aRecentSession)),
    );
}
