import type { ActivityKind, PushOf } from '@tapri/contract';
import { and, desc, eq, gt, not, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import { activities } from '../activity/activity.tables';
import { profiles } from '../profiles/profiles.tables';
import { prefers } from './preferences.service';

// A badge stops at "99+".
const MOST_COUNTED = 100;

interface Unseen {
  kind: ActivityKind;
  actor_id: string;
  name: string;
  created_at: string;
}

/** What a member did goes as they delete their account, without waiting for the purge. */
export const isItsActor = and(eq(profiles.id, activities.actor_id), not(profiles.is_deleted));

export async function countUnseenActivity(me: Actor): Promise<number> {
  return (await listUnseen(me)).length;
}

/** What the one notification for all activity should show now. With no groups, it goes. */
export async function activityPush(me: Actor, since?: string): Promise<PushOf<'activity'>> {
  const isRecent = since ? gt(activities.created_at, since) : undefined;
  const unseen = await listUnseen(me, and(prefers('activity'), isRecent));
  const oncePerPerson = uniqBy(unseen, row => row.kind + row.actor_id);

  const groups = uniqBy(unseen, row => row.kind).map(({ kind, name, created_at }) => ({
    kind,
    name,
    created_at,
    others: oncePerPerson.filter(row => row.kind === kind).length - 1,
  }));
  return { kind: 'activity', groups };
}

function listUnseen(me: Actor, filter?: SQL): Promise<Unseen[]> {
  const { kind, actor_id, is_seen, created_at } = activities;

  return me.db
    .select({ kind, actor_id, created_at, name: profiles.display_name })
    .from(activities)
    .innerJoin(profiles, isItsActor)
    .where(and(not(is_seen), filter))
    .orderBy(desc(created_at))
    .limit(MOST_COUNTED);
}
