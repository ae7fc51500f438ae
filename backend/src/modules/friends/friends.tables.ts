import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgPolicy, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

export const friendshipStatus = pgEnum('friendship_status', ['pending', 'accepted']);

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requester_id: uuid()
      .notNull()
      .references(() => profiles.id),
    addressee_id: uuid()
      .notNull()
      .references(() => profiles.id),
    status: friendshipStatus().notNull().default('pending'),
    created_at: instant().notNull().default(NOW),
  },
  ({ requester_id, addressee_id, status }) => [
    uniqueIndex('friendships_one_per_pair').on(
      sql`least(${requester_id}, ${addressee_id})`,
      sql`greatest(${requester_id}, ${addressee_id})`,
    ),
    index().on(requester_id),
    index().on(addressee_id),
    check('friendships_two_people', sql`${requester_id} <> ${addressee_id}`),
    pgPolicy('both people see it', {
      for: 'select',
      to: memberRole,
      using: sql`${ME} in (${requester_id}, ${addressee_id})`,
    }),
    pgPolicy('the requester asks', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${requester_id} = ${ME} and ${status} = 'pending' and not is_blocked_with(${addressee_id})`,
    }),
    pgPolicy('the addressee accepts', {
      for: 'update',
      to: memberRole,
      using: sql`${addressee_id} = ${ME}`,
    }),
    pgPolicy('either person ends it', {
      for: 'delete',
      to: memberRole,
      using: sql`${ME} in (${requester_id}, ${addressee_id})`,
    }),
  ],
);
