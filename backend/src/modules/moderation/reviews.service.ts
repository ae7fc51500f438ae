import { and, eq, isNotNull, isNull, notExists, notInArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { union } from 'es-toolkit';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { bulletins } from '../bulletins/bulletins.tables';
import { profiles } from '../profiles/profiles.tables';
import { logAction, type Official } from './actions.service';
import { actions, type Action } from './actions.tables';
import { showAgain } from './hiding.service';
import { reports } from './moderation.tables';

export const isAppealWaiting = and(isNotNull(actions.appeal), isNull(actions.answer));

const IS_NEWS = { is_seen: false, is_announced: false };

/** Reverses an action. If it was appealed, the appeal wins against the whole of its verdict. */
export async function undoAction(official: Official, id: string, reason: string): Promise<void> {
  const verdictIds = await lockAppealedVerdict(official.db, id);

  for (const actionId of union([id], verdictIds)) await undoAlone(official, actionId, reason);
}

/**
 * One verdict can both hide a thing and sanction its author, as two actions with the same target
 * and time. One that has been undone or upheld has its answer already, and is left out.
 */
async function lockAppealedVerdict(db: Queries, id: string): Promise<string[]> {
  const [action] = await db.select().from(actions).where(eq(actions.id, id));
  if (!action?.appeal || !action.target_id) return [];

  const isSameVerdict = and(
    eq(actions.target_id, action.target_id),
    eq(actions.created_at, action.created_at),
  );
  const parts = await db
    .select({ id: actions.id })
    .from(actions)
    .where(and(isSameVerdict, isNull(actions.answer)))
    .orderBy(actions.id)
    .for('update');

  return parts.map(part => part.id);
}

/** Reverses one action and no other. The member whom it concerns reads the reason. */
export async function undoAlone(official: Official, id: string, reason: string): Promise<void> {
  const stands = and(isNull(actions.undone_at), notInArray(actions.kind, ['undo', 'uphold']));
  const [action] = await official.db
    .update(actions)
    .set({ ...IS_NEWS, undone_at: NOW, answer: reason })
    .where(and(eq(actions.id, id), stands))
    .returning();
  if (!action) throw new Refusal('already_decided');

  await reverse(official.db, action);
  await logAction(official, { kind: 'undo', profile_id: action.profile_id, target_id: id, reason });
  await official.record('action-undone', id);
}

/** Turns an appeal down. */
export async function upholdAction(official: Official, id: string, reason: string): Promise<void> {
  const [action] = await official.db
    .update(actions)
    .set({ ...IS_NEWS, answer: reason })
    .where(and(eq(actions.id, id), isAppealWaiting))
    .returning();
  if (!action) throw new Refusal('already_decided');

  await logAction(official, {
    kind: 'uphold',
    profile_id: action.profile_id,
    target_id: id,
    reason,
  });
}

/** A warning or a suspension is only its own row, and so leaves nothing else to put back. */
async function reverse(db: Queries, action: Action): Promise<void> {
  const { kind, profile_id, target_id, replaced } = action;

  if (kind === 'hide') await showAgain(db, action);
  if (kind === 'dismiss' && target_id) await reopenReports(db, target_id, action.created_at);
  if (kind === 'notice' && target_id) await db.delete(bulletins).where(eq(bulletins.id, target_id));
  if (replaced?.profile && profile_id) {
    await db.update(profiles).set(replaced.profile).where(eq(profiles.id, profile_id));
  }
}

/** A report that has since been made again, with the same evidence, is waiting already. */
async function reopenReports(db: Queries, targetId: string, decidedAt: string): Promise<void> {
  const newer = alias(reports, 'newer');
  const reportedAgain = db
    .select({ id: newer.id })
    .from(newer)
    .where(
      and(
        eq(newer.target_id, targetId),
        eq(newer.reporter_id, reports.reporter_id),
        eq(newer.snapshot_text, reports.snapshot_text),
        eq(newer.snapshot_file_ids, reports.snapshot_file_ids),
        eq(newer.context, reports.context),
        eq(newer.is_urgent, reports.is_urgent),
        eq(newer.status, 'open'),
      ),
    );

  await db
    .update(reports)
    .set({ status: 'open', decided_at: null })
    .where(
      and(
        eq(reports.target_id, targetId),
        eq(reports.decided_at, decidedAt),
        notExists(reportedAgain),
      ),
    );
}
