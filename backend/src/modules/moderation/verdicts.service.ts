import {
  DISMISSAL_REASON,
  GENERAL_REASON,
  isContent,
  REPORT_REASONS,
  type Report,
  type Ruling,
  type Verdict,
} from '@tapri/contract';
import { and, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { logAction, type Official } from './actions.service';
import type { Action } from './actions.tables';
import { hideContent, type Hiding } from './hiding.service';
import { isOpen, reports } from './moderation.tables';
import type { OpenCase } from './queue.service';
import { suspend } from './suspensions.service';

// A reporter's own words could say who they are, so only these are passed on to the author.
const TELLABLE_REASONS: string[] = Object.values(omit(REPORT_REASONS, ['other']));

/** Settles every open report on the case's target. The reports keep their snapshots. */
export async function settleCase(
  official: Official,
  codeSecret: string,
  openCase: OpenCase,
  { verdict, days, hide, ...ruling }: Ruling & { verdict: Verdict },
): Promise<void> {
  const { target_type, target_id } = openCase;
  const hides = verdict === 'hide' || (hide && verdict !== 'dismiss' && isContent(target_type));
  const otherwise = verdict === 'dismiss' ? 'dismissed' : 'actioned';

  const settled = await closeReports(official.db, target_id, hides ? 'hidden' : otherwise);
  if (settled.length === 0) throw new Refusal('already_decided');

  const reported = TELLABLE_REASONS.find(known => settled.some(({ reason }) => reason === known));
  const decision = { ...openCase, reason: ruling.reason ?? reported ?? GENERAL_REASON };

  if (hides) await hideTarget(official, decision);
  if (verdict === 'suspend') await suspend(official, codeSecret, { ...decision, days });
  if (verdict === 'ban') await suspend(official, codeSecret, decision);
  if (verdict === 'warn') await logAction(official, { ...decision, kind: 'warn' });
  if (verdict === 'dismiss') {
    await logAction(official, {
      ...openCase,
      kind: 'dismiss',
      reason: ruling.reason ?? DISMISSAL_REASON,
    });
  }
}

/** Hides something without a case, and settles any reports on it. Undefined unless it was showing. */
export async function takeDown(official: Official, hiding: Hiding): Promise<Action | undefined> {
  const action = await hideContent(official, hiding);

  if (action) await closeReports(official.db, hiding.target_id, 'hidden');
  return action;
}

function closeReports(
  db: Queries,
  targetId: string,
  status: Report['status'],
): Promise<{ reason: string }[]> {
  return db
    .update(reports)
    .set({ status, decided_at: NOW, is_seen: false })
    .where(and(eq(reports.target_id, targetId), isOpen))
    .returning({ reason: reports.reason });
}

async function hideTarget(
  official: Official,
  { target_type, ...decision }: OpenCase & { reason: string },
): Promise<void> {
  if (!isContent(target_type)) throw new Refusal('nothing_to_hide');

  // What its author deleted first still goes on their record.
  const hidden = await hideContent(official, { ...decision, target_type });
  if (!hidden) await logAction(official, { ...decision, target_type, kind: 'hide' });
}
