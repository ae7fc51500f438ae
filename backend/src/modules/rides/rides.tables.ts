import type { Vehicle } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { date, index, pgPolicy, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';

import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

/** A member's latest word on a provider's fares. It holds nothing from which to tell the trip. */
export const fareReports = pgTable(
  'fare_reports',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    city: text().notNull(),
    provider: text().notNull(),
    vehicle: text().$type<Vehicle>().notNull(),
    /** The quoted fare as a multiple of the tariff's. */
    ratio: real().notNull(),
    reported_on: date()
      .notNull()
      .default(sql`current_date`),
  },
  table => [
    primaryKey({ columns: [table.profile_id, table.city, table.provider, table.vehicle] }),
    index().on(table.city),
    pgPolicy('only its owner', { to: memberRole, using: sql`${table.profile_id} = ${ME}` }),
  ],
);
