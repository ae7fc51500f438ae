import type { ContextLine } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { attachments } from '../media/media.tables';
import { profiles } from '../profiles/profiles.tables';

export const I_MODERATE = sql`(select is_moderator())`;

export const reportTargetType = pgEnum('report_target_type', [
  'post',
  'message',
  'comment',
  'profile',
  'group',
]);
export const reportStatus = pgEnum('report_status', ['open', 'hidden', 'dismissed', 'actioned']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the reporter has deleted their account. */
    reporter_id: uuid().references(() => profiles.id),
    target_type: reportTargetType().notNull(),
    /** No foreign key, because a report outlives its target. */
    target_id: uuid().notNull(),
    target_author_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** The target's words when it was reported. */
    snapshot_text: text().notNull(),
    /** Its files then, to tell a repeat from new evidence. `reportFiles` is what keeps them. */
    snapshot_file_ids: uuid().array().notNull().default([]),
    context: jsonb().$type<ContextLine[]>().notNull().default([]),
    reason: text().notNull(),
    is_urgent: boolean()
      .notNull()
      .generatedAlwaysAs(sql`reason ~* 'child.?safety|self.?harm|suicide'`),
    status: reportStatus().notNull().default('open'),
    created_at: instant().notNull().default(NOW),
    decided_at: instant(),
    /** Whether the reporter has seen the outcome. */
    is_seen: boolean().notNull().default(false),
  },
  table => {
    const { reporter_id, target_id, target_author_id, status, created_at } = table;
    // A moderator has no say over reports on themselves, and could tell who had made them.
    const isMineToJudge = sql`${I_MODERATE} and ${target_author_id} <> ${ME}`;
    const isWaiting = sql`${status} = 'open'`;

    return [
      uniqueIndex('reports_once_per_evidence')
        .on(
          target_id,
          reporter_id,
          sql`md5(${table.snapshot_text})`,
          table.snapshot_file_ids,
          sql`md5(${table.context}::text)`,
          table.is_urgent,
        )
        .where(isWaiting),
      index().on(created_at).where(isWaiting),
      index().on(target_id),
      index().on(reporter_id),
      index().on(target_author_id),
      pgPolicy('the reporter and moderators see it', {
        for: 'select',
        to: memberRole,
        using: sql`${reporter_id} = ${ME} or (${isMineToJudge})`,
      }),
      pgPolicy('a member reports in their own name', {
        for: 'insert',
        to: memberRole,
        withCheck: sql`${reporter_id} = ${ME} and ${isWaiting}`,
      }),
    ];
  },
);

export const isOpen = eq(reports.status, 'open');

/** Holds on to a reported thing's files for as long as the report is kept. */
export const reportFiles = pgTable(
  'report_files',
  {
    report_id: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    attachment_id: uuid()
      .notNull()
      .references(() => attachments.id),
    position: smallint().notNull(),
  },
  ({ report_id, attachment_id, position }) => {
    const itsReport = sql`select from ${reports} where ${reports.id} = ${report_id}`;
    const isMineToJudge = sql`${I_MODERATE} and exists (${itsReport})`;

    return [
      primaryKey({ columns: [report_id, position] }),
      index().on(attachment_id),
      pgPolicy('moderators see it', { for: 'select', to: memberRole, using: isMineToJudge }),
      pgPolicy('the reporter adds it', {
        for: 'insert',
        to: memberRole,
        withCheck: sql`exists (${itsReport} and ${reports.reporter_id} = ${ME})`,
      }),
    ];
  },
);

export const reportFileAccess = pgPolicy('moderators see reported files', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${reportFiles} where ${reportFiles.attachment_id} = ${attachments.id})`,
}).link(attachments);
