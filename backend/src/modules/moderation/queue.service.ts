import type { Case, ConversationRevision, List } from '@tapri/contract';
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { firstOrNotFound, isAnyOf, pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { attachmentFields } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { getOwnProfile, publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { reportFiles, reports } from './moderation.tables';

type FirstReport = Pick<Case, 'id' | 'target_type' | 'target_id' | 'created_at' | 'author'>;

/** Where a hidden thing showed, and to whom. */
type Hidden = { audience: string[]; post_id: string | null; chat: ConversationRevision | null };

const PAGE_SIZE = 20;

const { id, target_type, target_id, target_author_id, created_at } = reports;
const isOpen = eq(reports.status, 'open');

export async function listCases(me: Actor, cursor?: Cursor): Promise<List<Case>> {
  await assertModerator(me);

  const firstOnEachTarget = me.db
    .selectDistinctOn([target_id], { id })
    .from(reports)
    .where(and(isOpen, ne(target_author_id, me.id)))
    .orderBy(target_id, created_at, id);
  const rows = await me.db
    .select({ id, target_type, target_id, created_at, author: publicProfile })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, target_author_id))
    .where(and(inArray(id, firstOnEachTarget), olderThan(cursor, created_at, id)))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);

  const page = pageOf(rows, PAGE_SIZE, row => toCursor(row.created_at, row.id));
  return { ...page, items: await withEvidence(me, page.items) };
}

/** Settles every open report on the same target as this one, and lets go of their snapshots. */
export async function settleCase(
  me: Actor,
  reportId: string,
  status: 'hidden' | 'dismissed',
): Promise<void> {
  await assertModerator(me);

  const report = await me.db
    .select()
    .from(reports)
    .where(and(eq(id, reportId), isOpen))
    .for('update')
    .then(firstOrNotFound);
  if (status === 'hidden') await hideTargetOf(me, reportId);

  const settled = await me.db
    .update(reports)
    .set({ status, snapshot_text: '' })
    .where(and(eq(target_id, report.target_id), isOpen))
    .returning({ id });
  const settledIds = settled.map(row => row.id);
  await me.db.delete(reportFiles).where(isAnyOf(reportFiles.report_id, settledIds));
}

async function hideTargetOf(me: Actor, reportId: string): Promise<void> {
  const { rows } = await me.db.execute<Hidden>(sql`select * from hide_reported(${reportId})`);
  const { audience, post_id, chat } = firstOrNotFound(rows);

  if (post_id) me.emit(audience, 'post.changed', { id: post_id });
  if (chat) me.emit(audience, 'conversation.changed', chat);
}

async function withEvidence(me: Actor, firstReports: FirstReport[]): Promise<Case[]> {
  const targetIds = firstReports.map(first => first.target_id);
  const onTheseTargets = and(isOpen, isAnyOf(target_id, targetIds));

  const allReports = await me.db.select().from(reports).where(onTheseTargets).orderBy(created_at);
  const allFiles = await me.db
    .selectDistinct({ target_id, position: reportFiles.position, file: attachmentFields })
    .from(reports)
    .innerJoin(reportFiles, eq(reportFiles.report_id, id))
    .innerJoin(attachments, eq(attachments.id, reportFiles.attachment_id))
    .where(onTheseTargets)
    .orderBy(reportFiles.position);

  return firstReports.map(first => {
    const its = allReports.filter(report => report.target_id === first.target_id);
    const reasons = its.map(report => report.reason);

    return {
      ...first,
      texts: uniq(its.map(report => report.snapshot_text)).filter(text => text !== ''),
      files: allFiles.filter(row => row.target_id === first.target_id).map(row => row.file),
      reasons: uniq(reasons).map(reason => ({
        reason,
        count: reasons.filter(given => given === reason).length,
      })),
      reporter_count: uniqBy(its, report => report.reporter_id).length,
    };
  });
}

async function assertModerator(me: Actor): Promise<void> {
  const { role } = await getOwnProfile(me);

  if (role !== 'moderator') throw new Refusal('not_found');
}
