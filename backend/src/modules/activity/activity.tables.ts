import type { ActivityKind } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgPolicy,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole, seesOneOf } from '../../db/policies';
import { friendships } from '../friends/friends.tables';
import { posts } from '../posts/posts.tables';
import {
  comments,
  isNotBlocked,
  reactions,
  seesComment,
  wroteComment,
} from '../posts/responses.tables';
import { profiles } from '../profiles/profiles.tables';

const CASCADE = { onDelete: 'cascade' } as const;

/** A row only points at a like, a comment or a friendship, and shows for as long as that does. */
export const activities = pgTable(
  'activities',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipient_id: uuid()
      .notNull()
      .references(() => profiles.id),
    actor_id: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: text().$type<ActivityKind>().notNull(),
    post_id: uuid().references(() => posts.id, CASCADE),
    comment_id: uuid().references(() => comments.id, CASCADE),
    friendship_id: uuid().references(() => friendships.id, CASCADE),
    is_seen: boolean().notNull().default(false),
    created_at: instant().notNull().default(NOW),
  },
  table => {
    const { id, recipient_id, actor_id, kind, post_id, comment_id, created_at } = table;
    const isLiked = seesOneOf(
      reactions,
      sql`${reactions.post_id} = ${post_id} and ${reactions.profile_id} = ${actor_id}`,
    );

    return [
      index().on(recipient_id, created_at, id),
      index().on(actor_id),
      index().on(post_id),
      index().on(comment_id),
      uniqueIndex().on(table.friendship_id),
      // The row outlasts an unlike, so liking a post again is not news again.
      uniqueIndex('activities_one_per_like')
        .on(post_id, actor_id)
        .where(sql`${kind} = 'like'`),
      check('activities_kind', sql`${kind} in ('like', 'comment', 'mention', 'friend')`),
      pgPolicy('its recipient sees it while they see what it is about', {
        for: 'select',
        to: memberRole,
        using: sql`${recipient_id} = ${ME} and case ${kind}
          when 'friend' then ${isNotBlocked(actor_id)}
          when 'like' then ${isLiked}
          else ${seesComment(comment_id)} end`,
      }),
      pgPolicy('a member records what they did', {
        for: 'insert',
        to: memberRole,
        withCheck: sql`${actor_id} = ${ME} and case ${kind}
          when 'friend' then exists (select from ${friendships}
            where ${friendships.id} = ${table.friendship_id} and ${friendships.requester_id} = ${recipient_id})
          when 'like' then ${isLiked}
          else ${wroteComment(comment_id)} end`,
      }),
      pgPolicy('its recipient marks it as seen', {
        for: 'update',
        to: memberRole,
        using: sql`${recipient_id} = ${ME}`,
      }),
    ];
  },
);
