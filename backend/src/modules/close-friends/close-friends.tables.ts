import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { ME, memberRole, MY_FRIENDS } from '../../db/policies';
import { friendships } from '../friends/friends.tables';
import { profiles } from '../profiles/profiles.tables';

export const closeFriends = pgTable(
  'close_friends',
  {
    owner_id: uuid()
      .notNull()
      .references(() => profiles.id),
    friend_id: uuid()
      .notNull()
      .references(() => profiles.id),
    /** A place on the list ends with the friendship, and so with either account. */
    friendship_id: uuid()
      .notNull()
      .references(() => friendships.id, { onDelete: 'cascade' }),
  },
  ({ owner_id, friend_id, friendship_id }) => [
    primaryKey({ columns: [owner_id, friend_id] }),
    index().on(friend_id),
    index().on(friendship_id),
    pgPolicy('only its owner sees and changes the list', {
      to: memberRole,
      using: sql`${owner_id} = ${ME}`,
      withCheck: sql`${owner_id} = ${ME} and ${friend_id} in ${MY_FRIENDS}`,
    }),
  ],
);
