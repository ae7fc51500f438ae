import type { NewReport, Report } from '@tapri/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { blockMember } from '../blocks/blocks.service';
import { groupBlocks } from '../blocks/groupBlocks.tables';
import { removeMember } from '../groups/groups.service';
import { profiles } from '../profiles/profiles.tables';
import { reportFiles, reports } from './moderation.tables';
import { contextOf, snapshotOf, type Snapshot } from './snapshots.service';

/** Reporting a thing again changes nothing, unless the evidence differs or it is now urgent. */
export async function fileReport(me: Actor, report: NewReport): Promise<Report> {
  if (await hasLeftAndBlocked(me, report.target_id)) return getOwnReportOn(me, report.target_id);

  const snapshot = await snapshotOf(me, report);
  const { clip, text, fileIds } = snapshot;

  // Whoever shared a clip answers only for what they added to it.
  if (clip) await keepSnapshot(me, report, clip);
  if (!clip || text !== '' || fileIds.length > 0) await keepSnapshot(me, report, snapshot);
  if (report.block) await blockSourceOf(me, snapshot);

  return getOwnReportOn(me, (clip ?? snapshot).target_id);
}

async function keepSnapshot(me: Actor, report: NewReport, snapshot: Snapshot): Promise<void> {
  const [filed] = await me.db
    .insert(reports)
    .values({
      reporter_id: me.id,
      reason: report.reason,
      target_type: snapshot.target_type,
      target_id: snapshot.target_id,
      target_author_id: snapshot.author_id,
      snapshot_text: snapshot.text,
      snapshot_file_ids: snapshot.fileIds,
      context: report.include_context ? await contextOf(me, snapshot) : [],
    })
    .onConflictDoNothing()
    .returning({ report_id: reports.id });
  if (!filed) return;

  for (const [position, attachment_id] of snapshot.fileIds.entries()) {
    await me.db.insert(reportFiles).values({ ...filed, attachment_id, position });
  }
}

async function blockSourceOf(
  me: Actor,
  { target_type, target_id, author_id }: Snapshot,
): Promise<void> {
  if (target_type === 'group') return blockGroup(me, target_id);

  const hasLeft = and(eq(profiles.id, author_id), profiles.is_deleted);
  if ((await me.db.$count(profiles, hasLeft)) === 0) await blockMember(me, author_id);
}

/** Leaves a group, whose admins then cannot add the member again. */
async function blockGroup(me: Actor, conversation_id: string): Promise<void> {
  await me.db
    .insert(groupBlocks)
    .values({ profile_id: me.id, conversation_id })
    .onConflictDoNothing();
  await me.record('group-blocked', me.id, conversation_id);
  await removeMember(me, conversation_id, me.id);
}

/** Such a group can no longer be read, so a report whose answer was lost has to be recognised. */
async function hasLeftAndBlocked(me: Actor, groupId: string): Promise<boolean> {
  const isLeft = and(eq(groupBlocks.conversation_id, groupId), sql`not is_member(${groupId})`);

  return (await me.db.$count(groupBlocks, isLeft)) > 0;
}

async function getOwnReportOn(me: Actor, targetId: string): Promise<Report> {
  const { id, target_type, target_id, reason, status } = reports;
  const report = await me.db
    .select({ id, target_type, target_id, reason, status })
    .from(reports)
    .where(and(eq(reports.reporter_id, me.id), eq(target_id, targetId)))
    .orderBy(desc(reports.created_at))
    .then(firstOrNotFound);

  return { ...report, reporter_id: me.id };
}
