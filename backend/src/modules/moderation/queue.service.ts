import {
  idSchema,
  sanctionKindSchema,
  timeSchema,
  type Case,
  type List,
  type QueueSize,
  type ReportTarget,
} from '@tapri/contract';
import { and, count, countDistinct, eq, isNull, ne, sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Actor } from '../../actor';
import { firstOrNotFound, isAnyOf, pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { getOwnProfile, publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { actions, isByAModerator } from './actions.tables';
import { withEvidence } from './evidence.service';
import { isOpen, reports } from './moderation.tables';
import { isAppealWaiting } from './reviews.service';

/** A case's target, and its author. */
export interface OpenCase extends ReportTarget {
  profile_id: string;
}

export const PAGE_SIZE = 20;

export const queueQuerySchema = z.object({
  cursor: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(z.tuple([z.enum(['true', 'false']), timeSchema, idSchema]))
    .optional(),
});

const { id, target_type, target_id, target_author_id, created_at, is_urgent } = reports;

/** Child safety and self-harm come first, and then whatever has waited longest. */
export async function listCases(
  me: Actor,
  { cursor }: z.infer<typeof queueQuerySchema>,
): Promise<List<Case>> {
  await assertModerator(me);

  const anyIsUrgent = sql<boolean>`bool_or(${is_urgent}) over (partition by ${target_id})`;
  const first = me.db
    .selectDistinctOn([target_id], { id, is_urgent: anyIsUrgent.as('any_is_urgent') })
    .from(reports)
    .where(and(isOpen, ne(target_author_id, me.id)))
    .orderBy(target_id, created_at, id)
    .as('first');
  const place = sql`(not ${first.is_urgent}, ${created_at}, ${id})`;

  const rows = await me.db
    .select({
      id,
      target_type,
      target_id,
      created_at,
      is_urgent: first.is_urgent,
      author: publicProfile,
    })
    .from(reports)
    .innerJoin(first, eq(first.id, id))
    .innerJoin(profiles, eq(profiles.id, target_author_id))
    .where(cursor && sql`${place} > (not ${cursor[0]}, ${cursor[1]}, ${cursor[2]})`)
    .orderBy(place)
    .limit(PAGE_SIZE + 1);

  const page = pageOf(rows, PAGE_SIZE, row => [row.is_urgent, row.created_at, row.id].join('_'));
  return { ...page, items: await withRecords(me, await withEvidence(me, page.items, isOpen)) };
}

export async function measureQueue(me: Actor): Promise<QueueSize> {
  await assertModerator(me);

  const { cases } = await me.db
    .select({ cases: countDistinct(target_id) })
    .from(reports)
    .where(and(isOpen, ne(target_author_id, me.id)))
    .then(firstOrNotFound);

  return { cases, appeals: await me.db.$count(actions, and(isByAModerator, isAppealWaiting)) };
}

/** Refuses unless this moderator may settle the report's case. */
export async function findOpenCase(me: Actor, reportId: string): Promise<OpenCase> {
  await assertModerator(me);

  return me.db
    .select({ target_type, target_id, profile_id: target_author_id })
    .from(reports)
    .where(and(eq(id, reportId), isOpen, ne(target_author_id, me.id)))
    .then(firstOrNotFound);
}

export async function assertModerator(me: Actor): Promise<void> {
  const { role } = await getOwnProfile(me);

  if (role !== 'moderator') throw new Refusal('not_found');
}

async function withRecords(me: Actor, cases: Omit<Case, 'record'>[]): Promise<Case[]> {
  const { profile_id, kind, undone_at } = actions;
  const authorIds = cases.map(({ author }) => author.id);
  const counts = await me.db
    .select({ profile_id, kind, count: count() })
    .from(actions)
    .where(and(isAnyOf(profile_id, authorIds), isNull(undone_at)))
    .groupBy(profile_id, kind);

  return cases.map(item => ({
    ...item,
    record: sanctionKindSchema.options.flatMap(sanction => {
      const found = counts.find(row => row.profile_id === item.author.id && row.kind === sanction);
      return found ? { kind: sanction, count: found.count } : [];
    }),
  }));
}
