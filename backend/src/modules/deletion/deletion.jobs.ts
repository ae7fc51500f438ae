import { eq, lte, sql } from 'drizzle-orm';

import { describeError } from '../../config/logger';
import type { ServerOptions } from '../../context';
import { daysFromNow, minutesFromNow } from '../../db/columns';
import type { Queries } from '../../db/database';
import { breaksForeignKey } from '../../db/rows';
import { reports } from '../moderation/moderation.tables';
import { profiles } from '../profiles/profiles.tables';
import { pendingPurges } from './deletion.tables';
import { PURGE_STEPS } from './purgeSteps';

// By then, any request or call that was under way at the deletion has ended.
const WAIT_MINUTES = 1;
const MAX_REPORT_HOLD_DAYS = 14;

interface DuePurge {
  id: string;
  mayHoldReports: boolean;
}

export async function purgeDeletedAccounts({ database, logger }: ServerOptions): Promise<void> {
  const { profile_id, deleted_at } = pendingPurges;
  const due: DuePurge[] = await database.asOwner
    .select({
      id: profile_id,
      mayHoldReports: sql<boolean>`${deleted_at} > ${daysFromNow(-MAX_REPORT_HOLD_DAYS)}`,
    })
    .from(pendingPurges)
    .where(lte(deleted_at, minutesFromNow(-WAIT_MINUTES)))
    .orderBy(deleted_at);

  for (const account of due) {
    await database
      .withConnection(db => purge(db, account))
      .catch((error: unknown) => logger.error('account purge failed', describeError(error)));
  }
}

/** The account stays pending until the last line, so a purge that is cut short is run again. */
async function purge(db: Queries, { id, mayHoldReports }: DuePurge): Promise<void> {
  for (const step of PURGE_STEPS) await step(db, id);

  // Leaving does not erase evidence at once, because a moderator or the police may yet need it.
  const isAboutThem = eq(reports.target_author_id, id);
  if (mayHoldReports && (await db.$count(reports, isAboutThem)) > 0) return;
  await db.delete(reports).where(isAboutThem);

  await db.delete(profiles).where(eq(profiles.id, id)).catch(keepAnonymousSender);
  await db.delete(pendingPurges).where(eq(pendingPurges.profile_id, id));
}

/** The blank profile stays for as long as anything, such as a message, points at it. */
function keepAnonymousSender(error: unknown): void {
  if (!breaksForeignKey(error)) throw error;
}
