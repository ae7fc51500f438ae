import { MEASURE_RANGES, MEASURES } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  numeric,
  pgPolicy,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';

export const vitalEntries = pgTable(
  'vital_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    day: date().notNull(),
    sleep_h: numeric({ mode: 'number' }).notNull(),
    mood: smallint().notNull(),
    energy: smallint().notNull(),
    water_glasses: smallint().notNull(),
  },
  table => [
    unique().on(table.profile_id, table.day),
    ...MEASURES.map(measure => {
      const { min, max, step } = MEASURE_RANGES[measure];
      const value = table[measure];

      return check(
        `vital_entries_${measure}_on_scale`,
        sql`${value} between ${min} and ${max} and ${value} % ${step} = 0`.inlineParams(),
      );
    }),
    pgPolicy('only its owner reads or writes it', {
      to: memberRole,
      using: sql`${table.profile_id} = ${ME}`,
    }),
  ],
);

export const cycleLogs = pgTable(
  'cycle_logs',
  {
    id: uuid().primaryKey().defaultRandom(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    start_date: date().notNull(),
    end_date: date(),
    symptoms: text().array().notNull().default([]),
  },
  table => [
    unique().on(table.profile_id, table.start_date),
    check('cycle_logs_end_after_start', sql`${table.end_date} >= ${table.start_date}`),
    pgPolicy('only its owner reads or writes it', {
      to: memberRole,
      using: sql`${table.profile_id} = ${ME}`,
    }),
  ],
);

export const symptomDays = pgTable(
  'symptom_days',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    day: date().notNull(),
    symptoms: text().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.profile_id, table.day] }),
    pgPolicy('only its owner reads or writes it', {
      to: memberRole,
      using: sql`${table.profile_id} = ${ME}`,
    }),
  ],
);
