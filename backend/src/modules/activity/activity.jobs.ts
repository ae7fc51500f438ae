import { lte } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { daysFromNow } from '../../db/columns';
import { activities } from './activity.tables';

const KEPT_DAYS = 90;

export async function purgeOldActivity({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(activities)
    .where(lte(activities.created_at, daysFromNow(-KEPT_DAYS)));
}
