import { and, eq, isNotNull, lte, not } from 'drizzle-orm';

import type { ServerOptions } from '../../context';
import { daysFromNow, NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { bulletins } from '../bulletins/bulletins.tables';
import { actions, isSuspending } from './actions.tables';
import { reports } from './moderation.tables';

const KEPT_DAYS = 180;

export async function purgeOldDecisions({ database }: ServerOptions): Promise<void> {
  const db = database.asOwner;
  const keptFrom = daysFromNow(-KEPT_DAYS);

  await db.delete(reports).where(lte(reports.decided_at, keptFrom));
  await db.delete(actions).where(and(lte(actions.created_at, keptFrom), not(isSuspending)));
  await db.delete(bulletins).where(lte(bulletins.expires_at, NOW));
  await db
    .update(actions)
    .set({ identifier_hash: null })
    .where(and(isNotNull(actions.identifier_hash), not(isSuspending)));
}

/** A deleted member's reports and the decisions by or about them stay, without naming them. */
export async function takeOutOfModeration(db: Queries, memberId: string): Promise<void> {
  await db.update(reports).set({ reporter_id: null }).where(eq(reports.reporter_id, memberId));
  await db.update(actions).set({ moderator_id: null }).where(eq(actions.moderator_id, memberId));
  await db
    .update(actions)
    .set({
      profile_id: null,
      target_id: null,
      excerpt: null,
      replaced: null,
      attachment_id: null,
      appeal: null,
    })
    .where(eq(actions.profile_id, memberId));
}
