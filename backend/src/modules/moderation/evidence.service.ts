import type { Evidence } from '@tapri/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import { isAnyOf } from '../../db/rows';
import { attachmentFields } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { reportFiles, reports } from './moderation.tables';

/** Adds to each row what the reports on its target hold. `filter` narrows those reports. */
export async function withEvidence<Row extends { target_id: string | null }>(
  me: Actor,
  rows: Row[],
  filter?: SQL,
): Promise<(Row & Evidence)[]> {
  const { id, target_id, created_at } = reports;
  const targetIds = rows.flatMap(row => row.target_id ?? []);
  const onTheseTargets = and(filter, isAnyOf(target_id, targetIds));

  const allReports = await me.db.select().from(reports).where(onTheseTargets).orderBy(created_at);
  const allFiles = await me.db
    .select({ target_id, file: attachmentFields })
    .from(reports)
    .innerJoin(reportFiles, eq(reportFiles.report_id, id))
    .innerJoin(attachments, eq(attachments.id, reportFiles.attachment_id))
    .where(onTheseTargets)
    .orderBy(created_at, reportFiles.position);

  return rows.map(row => {
    const its = allReports.filter(report => report.target_id === row.target_id);
    const files = allFiles
      .filter(found => found.target_id === row.target_id)
      .map(({ file }) => file);

    return {
      ...row,
      texts: uniq(its.map(report => report.snapshot_text)).filter(text => text !== ''),
      files: uniqBy(files, file => file.id),
      context: uniqBy(its, report => JSON.stringify(report.context)).flatMap(
        report => report.context,
      ),
      reasons: uniq(its.map(report => report.reason)).map(reason => ({
        reason,
        count: countReporters(its.filter(report => report.reason === reason)),
      })),
      reporter_count: countReporters(its),
    };
  });
}

function countReporters(filed: (typeof reports.$inferSelect)[]): number {
  return uniqBy(filed, report => report.reporter_id ?? report.id).length;
}
