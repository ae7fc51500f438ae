import { sanctionKindSchema, type Appeal, type Sanction, type Standing } from '@tapri/contract';
import { and, desc, eq, inArray, isNull, not, sql, type SQL } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { actions, isSuspending, sanctionFields } from './actions.tables';
import { isOpen, reports } from './moderation.tables';

// These work as the owner. A member has no access to the rows, which name the moderator.

const MOST_REPORTS_SHOWN = 50;

const fields = { ...sanctionFields, kind: sql<Sanction['kind']>`${actions.kind}` };

function sanctionsOf(memberId: string): SQL | undefined {
  return and(eq(actions.profile_id, memberId), inArray(actions.kind, sanctionKindSchema.options));
}

function unseenOutcomesOf(memberId: string): SQL | undefined {
  return and(eq(reports.reporter_id, memberId), not(isOpen), not(reports.is_seen));
}

export function listSanctions(db: Queries, memberId: string): Promise<Sanction[]> {
  return db
    .select(fields)
    .from(actions)
    .where(sanctionsOf(memberId))
    .orderBy(desc(actions.created_at), desc(actions.kind));
}

export async function readStanding(db: Queries, memberId: string): Promise<Standing> {
  const { id, target_type, target_id, reason, status, created_at } = reports;

  const sanctions = await listSanctions(db, memberId);
  // A ban has no end, and so sorts first.
  const [suspension = null] = await db
    .select(fields)
    .from(actions)
    .where(and(sanctionsOf(memberId), isSuspending))
    .orderBy(desc(actions.ends_at));
  const filed = await db
    .select({ id, target_type, target_id, reason, status, created_at })
    .from(reports)
    .where(eq(reports.reporter_id, memberId))
    .orderBy(desc(created_at))
    .limit(MOST_REPORTS_SHOWN);
  const unseen_count =
    (await db.$count(actions, and(sanctionsOf(memberId), not(actions.is_seen)))) +
    (await db.$count(reports, unseenOutcomesOf(memberId)));

  return { suspension, sanctions, reports: filed, unseen_count };
}

export async function markStandingSeen(db: Queries, memberId: string): Promise<void> {
  await db.update(actions).set({ is_seen: true }).where(sanctionsOf(memberId));
  await db.update(reports).set({ is_seen: true }).where(unseenOutcomesOf(memberId));
}

/** A sanction can be appealed once. Sending the same words again changes nothing. */
export async function fileAppeal(
  db: Queries,
  memberId: string,
  { sanction_id, reason }: Appeal,
): Promise<void> {
  const thisOne = and(eq(actions.id, sanction_id), sanctionsOf(memberId));

  await db
    .update(actions)
    .set({ appeal: reason })
    .where(and(thisOne, isNull(actions.appeal), isNull(actions.undone_at)));

  const { appeal } = await db.select(fields).from(actions).where(thisOne).then(firstOrNotFound);
  if (appeal !== reason) throw new Refusal(appeal ? 'already_appealed' : 'already_decided');
}
