import type { PublicProfile } from '@tapri/contract';
import { and, count, desc, eq, ne, notExists, or, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { isMyChat } from '../../db/policies';
import { conversations, members } from '../conversations/conversations.tables';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { friendships } from './friends.tables';

const MOST_SUGGESTIONS = 50;

/** Strangers in the member's groups, first those who share the most with them. */
export function listSuggestions(me: Actor): Promise<PublicProfile[]> {
  const groupmates = me.db
    .select({ id: members.profile_id, groups: count().as('groups') })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(and(isMyChat(conversations.id), eq(conversations.kind, 'group')))
    .groupBy(members.profile_id)
    .as('groupmates');
  const tie = me.db
    .select({ id: friendships.id })
    .from(friendships)
    .where(
      or(eq(friendships.requester_id, profiles.id), eq(friendships.addressee_id, profiles.id)),
    );

  return me.db
    .select(publicProfile)
    .from(groupmates)
    .innerJoin(profiles, eq(profiles.id, groupmates.id))
    .where(and(ne(profiles.id, me.id), notExists(tie), sql`not is_blocked_with(${profiles.id})`))
    .orderBy(desc(groupmates.groups), profiles.display_name)
    .limit(MOST_SUGGESTIONS);
}
