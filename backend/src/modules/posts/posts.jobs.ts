import { and, isNotNull, lte } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { daysFromNow } from '../../db/columns';
import { posts } from './posts.tables';
import { withdrawals } from './withdrawals.tables';

const KEPT_DAYS = 7;

/** Deleting an Update releases its file, which the purge of unused files then removes. */
export async function purgeOldUpdates({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(posts)
    .where(and(isNotNull(posts.expires_at), lte(posts.created_at, daysFromNow(-KEPT_DAYS))));
}

/** A withdrawal has only to outlast the request that it overtook. */
export async function purgeOldWithdrawals({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(withdrawals)
    .where(lte(withdrawals.created_at, daysFromNow(-KEPT_DAYS)));
}
