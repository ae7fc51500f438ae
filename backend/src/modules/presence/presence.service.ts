import { ONLINE_WINDOW_SECONDS, type Presence } from '@tapri/contract';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { NOW, toIsoTime } from '../../db/columns';
import { MY_FRIENDS } from '../../db/policies';
import { firstOrNotFound } from '../../db/rows';
import { members } from '../conversations/conversations.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';

const onlineUntil =
  sql`${profiles.last_seen} + make_interval(secs => ${ONLINE_WINDOW_SECONDS})`.mapWith(toIsoTime);

export function listOnlineFriends(me: Actor): Promise<Presence[]> {
  return me.db
    .select({
      profile_id: profiles.id,
      online_until: onlineUntil,
      last_seen: publicProfile.last_seen,
    })
    .from(profiles)
    .where(and(inArray(profiles.id, MY_FRIENDS), gt(onlineUntil, NOW)));
}

export async function announceActivity(me: Actor): Promise<void> {
  const active = await me.db
    .update(profiles)
    .set({ last_seen: NOW })
    .where(eq(profiles.id, me.id))
    .returning({
      online_until: onlineUntil,
      last_seen: profiles.last_seen,
      show_last_seen: profiles.show_last_seen,
      friendIds: sql<string[]>`array${MY_FRIENDS}`,
    })
    .then(firstOrNotFound);

  me.emit(active.friendIds, 'presence', {
    profile_id: me.id,
    online_until: active.online_until,
    last_seen: active.show_last_seen ? active.last_seen : null,
  });
}

export async function announceTyping(me: Actor, conversation_id: string): Promise<void> {
  const audience = await me.db
    .select({ id: members.profile_id })
    .from(members)
    .where(
      and(
        eq(members.conversation_id, conversation_id),
        ne(members.profile_id, me.id),
        sql`not is_blocked_with(${members.profile_id})`,
      ),
    );
  const audienceIds = audience.map(member => member.id);

  me.emit(audienceIds, 'typing', { conversation_id, profile_id: me.id });
}
