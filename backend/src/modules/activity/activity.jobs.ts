import { lte } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { minutesFromNow } from '../../db/columns';
import { activities } from './activity.tables';

const KEPT_MINUTES = 90 * 24 * 60;

export async function purgeOldActivity({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(activities)
    .where(lte(activities.created_at, minutesFromNow(-KEPT_MINUTES)));
}
