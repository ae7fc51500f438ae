import type { Profile, ReportTarget, Verdict } from '@tapri/contract';
import { getTableColumns, isNull, sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { attachments } from '../media/media.tables';
import type { messages } from '../messages/messages.tables';
import type { messageResponses } from '../messages/responses.tables';
import { posts } from '../posts/posts.tables';
import { profiles } from '../profiles/profiles.tables';
import { I_MODERATE } from './moderation.tables';

type ActionKind = Verdict | 'undo' | 'uphold' | 'birth-date' | 'role' | 'notice';

/** What an action replaced, and undoing it puts back. */
interface Replaced {
  message?: typeof messages.$inferSelect;
  responses?: (typeof messageResponses.$inferSelect)[];
  profile?: Partial<Pick<Profile, 'birth_date' | 'role'>>;
}

/** All that moderators and the operator have done. A suspension is one of these while it lasts. */
export const actions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<ActionKind>().notNull(),
    moderator_id: uuid().references(() => profiles.id),
    /** Who ran the command, when it was not a moderator. */
    operator: text(),
    reason: text().notNull(),
    created_at: instant().notNull().default(NOW),

    /** The member whom it concerns. */
    profile_id: uuid().references(() => profiles.id),
    target_type: text().$type<ReportTarget['target_type']>(),
    /** What was reported or hidden, the notice, or the action that was undone or upheld. */
    target_id: uuid(),
    excerpt: text(),
    replaced: jsonb().$type<Replaced>(),
    /** Keeps a hidden message's file. */
    attachment_id: uuid().references(() => attachments.id),
    ends_at: instant(),
    /** Outlives the account, so that a suspended member cannot start afresh. */
    identifier_hash: text(),

    undone_at: instant(),
    appeal: text(),
    answer: text(),
    is_seen: boolean().notNull().default(false),
    is_announced: boolean().notNull().default(false),
  },
  table => [
    index().on(table.created_at),
    index().on(table.profile_id),
    index().on(table.moderator_id),
    index().on(table.target_id),
    index().on(table.attachment_id),
    index().on(table.identifier_hash),
    index('moderation_actions_suspensions_index')
      .on(table.profile_id, table.ends_at)
      .where(sql`${table.kind} in ('suspend', 'ban') and ${table.undone_at} is null`),
    index('moderation_actions_unannounced_index')
      .on(table.id)
      .where(sql`not ${table.is_announced}`),
    pgPolicy('moderators see those about others', {
      for: 'select',
      to: memberRole,
      using: sql`${I_MODERATE} and ${table.profile_id} <> ${ME}`,
    }),
  ],
);

export type Action = typeof actions.$inferSelect;

export const sanctionFields = pick(getTableColumns(actions), [
  'id',
  'target_type',
  'excerpt',
  'reason',
  'created_at',
  'ends_at',
  'undone_at',
  'appeal',
  'answer',
]);

/** What the operator did, only the operator reviews. */
export const isByAModerator = isNull(actions.operator);

/** Its twin is in the SQL function `suspended_friend_ids`. */
export const isSuspending = sql`(
  ${actions.kind} in ('suspend', 'ban') and ${actions.undone_at} is null
  and coalesce(${actions.ends_at} > now(), true))`;

export const suspendedPostAccess = pgPolicy("a suspension hides its member's posts", {
  as: 'restrictive',
  for: 'select',
  to: memberRole,
  using: sql`${posts.author_id} not in (select suspended_friend_ids())`,
}).link(posts);
