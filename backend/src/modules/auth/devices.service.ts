import type { SignedInDevice } from '@tapri/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { Refusal } from '../../errors';
import { sessions } from './auth.tables';
import { endSession, type Session } from './sessions.service';

/** The device that asks comes first, then the newest. */
export function listDevices({ asOwner }: Database, current: Session): Promise<SignedInDevice[]> {
  const { id, account_id, device_name, created_at } = sessions;
  const is_current = sql<boolean>`${id} = ${current.id}`;

  return asOwner
    .select({ id, device_name, created_at, is_current })
    .from(sessions)
    .where(eq(account_id, current.account_id))
    .orderBy(desc(is_current), desc(created_at));
}

export async function signOutDevice(context: Context, current: Session, id: string): Promise<void> {
  const isOwn = and(eq(sessions.id, id), eq(sessions.account_id, current.account_id));
  if ((await context.database.asOwner.$count(sessions, isOwn)) === 0)
    throw new Refusal('not_found');

  await endSession(context, id);
}
