import { verdictSchema, type Decision, type List, type Verdict } from '@tapri/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { actions, isByAModerator, sanctionFields } from './actions.tables';
import { withEvidence } from './evidence.service';
import { assertModerator, PAGE_SIZE } from './queue.service';

const { id, kind, target_id, profile_id, moderator_id, created_at } = actions;

/** Moderators' verdicts, newest first. */
export async function listDecisions(
  me: Actor,
  cursor?: Cursor,
  filter?: SQL,
): Promise<List<Decision>> {
  await assertModerator(me);

  const moderators = alias(profiles, 'moderators');
  const isVerdict = and(isByAModerator, inArray(kind, verdictSchema.options));
  const rows = await me.db
    .select({
      ...sanctionFields,
      target_id,
      kind: sql<Verdict>`${kind}`,
      author: publicProfile,
      moderator_name: moderators.display_name,
    })
    .from(actions)
    .innerJoin(profiles, eq(profiles.id, profile_id))
    .leftJoin(moderators, eq(moderators.id, moderator_id))
    .where(and(isVerdict, filter, olderThan(cursor, created_at, id)))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);

  const page = pageOf(rows, PAGE_SIZE, row => toCursor(row.created_at, row.id));
  return { ...page, items: await withEvidence(me, page.items) };
}

export async function assertMayReview(me: Actor, actionId: string): Promise<void> {
  const found = await me.db.$count(actions, and(eq(id, actionId), isByAModerator));

  if (found === 0) throw new Refusal('not_found');
}
