import { eq, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { withdrawals } from './withdrawals.tables';

/** A write and its withdrawal take turns, so that whichever is second sees the first. */
async function lockClientId(me: Actor, clientId: string): Promise<void> {
  await me.db.execute(sql`select pg_advisory_xact_lock(hashtext(${me.id}), hashtext(${clientId}))`);
}

export async function assertNotWithdrawn(me: Actor, clientId: string): Promise<void> {
  await lockClientId(me, clientId);

  const found = await me.db.$count(withdrawals, eq(withdrawals.client_id, clientId));
  if (found > 0) throw new Refusal('withdrawn');
}

export async function recordWithdrawal(me: Actor, client_id: string): Promise<void> {
  await lockClientId(me, client_id);
  await me.db.insert(withdrawals).values({ profile_id: me.id, client_id }).onConflictDoNothing();
}
