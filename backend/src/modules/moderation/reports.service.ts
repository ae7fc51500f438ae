import {
  wordsOnCard,
  type Attachment,
  type NewReport,
  type Report,
  type ReportTarget,
} from '@tapri/contract';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { compact, omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { getMessage } from '../messages/messages.service';
import { getComment } from '../posts/comments.service';
import { getPost, readPosts } from '../posts/feed.service';
import { reportFiles, reports } from './moderation.tables';

interface Snapshot {
  author_id: string;
  text: string | null;
  media: Attachment[];
}

const reportFields = omit(getTableColumns(reports), [
  'snapshot_text',
  'target_author_id',
  'created_at',
]);

/** Reporting a thing again changes nothing, unless its words have changed since. */
export async function fileReport(me: Actor, report: NewReport): Promise<Report> {
  const { author_id, text, media } = await snapshotOf(me, report);

  const [filed] = await me.db
    .insert(reports)
    .values({
      ...report,
      reporter_id: me.id,
      target_author_id: author_id,
      snapshot_text: text ?? '',
    })
    .onConflictDoNothing()
    .returning(reportFields);
  if (!filed) return getOwnReportOn(me, report.target_id);

  for (const [position, { id }] of media.entries()) {
    await me.db.insert(reportFiles).values({ report_id: filed.id, attachment_id: id, position });
  }

  return filed;
}

/** Reads the target as the reporter, so nobody reports what they may not see. */
async function snapshotOf(me: Actor, { target_type, target_id }: ReportTarget): Promise<Snapshot> {
  if (target_type === 'post') return getPost(me, target_id);
  if (target_type === 'message') return snapshotOfMessage(me, target_id);

  const { author_id, body } = await getComment(me, target_id);
  return { author_id, text: body, media: [] };
}

async function snapshotOfMessage(me: Actor, id: string): Promise<Snapshot> {
  const { sender_id, body, attachment, post_id, card, deleted_for_all } = await getMessage(me, id);
  if (deleted_for_all) throw new Refusal('message_deleted');

  const [shared] = await readPosts(me, compact([post_id]));
  return {
    author_id: sender_id,
    text: compact([body, card && wordsOnCard(card)]).join('\n'),
    media: compact([attachment, ...(shared?.media ?? [])]),
  };
}

function getOwnReportOn(me: Actor, targetId: string): Promise<Report> {
  return me.db
    .select(reportFields)
    .from(reports)
    .where(and(eq(reports.reporter_id, me.id), eq(reports.target_id, targetId)))
    .orderBy(desc(reports.created_at))
    .then(firstOrNotFound);
}
