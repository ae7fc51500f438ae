import type { WeatherHour } from '@tapri/contract';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

/** The server's own table. No member may read it, since its cells tell where people have been. */
export const forecasts = pgTable('forecasts', {
  /** The cell's centre, such as `18.5,73.9`. */
  cell: text().primaryKey(),
  hours: jsonb().$type<WeatherHour[]>().notNull(),
  utc_offset_s: integer().notNull(),
  updated_at: instant().notNull(),
  refresh_at: instant().notNull(),
}).enableRLS();
