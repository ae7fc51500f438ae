import { ONLINE_WINDOW_SECONDS, type Presence } from '@tapri/contract';
import { and, gt, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { toIsoTime } from '../../db/columns';
import type { Prepared, Queries } from '../../db/database';
import { isMyFriend } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

export interface Activity {
  id: string;
  last_seen: string;
  show_last_seen: boolean;
}

export function toPresence({ id, last_seen, show_last_seen }: Activity): Presence {
  return {
    profile_id: id,
    online_until: new Date(Date.parse(last_seen) + ONLINE_WINDOW_SECONDS * 1000).toISOString(),
    last_seen: show_last_seen ? toIsoTime(last_seen) : null,
  };
}

export async function listOnlineFriends(me: Actor): Promise<Presence[]> {
  const online = await me.prepared(onlineFriends).execute();

  return online.map(toPresence);
}

function onlineFriends(db: Queries): Prepared<Activity> {
  const { id, last_seen, show_last_seen } = profiles;
  const isOnline = gt(last_seen, sql`now() - make_interval(secs => ${ONLINE_WINDOW_SECONDS})`);

  return db
    .select({ id, last_seen: sql<string>`${last_seen}`, show_last_seen })
    .from(profiles)
    .where(and(isMyFriend(id), isOnline))
    .prepare('online_friends');
}
