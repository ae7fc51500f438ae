import { outlookAt, type Point, type Weather } from '@tapri/contract';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import { round } from 'es-toolkit';

import type { Forecast, WeatherSource } from '../../adapters/weather';
import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { minutesFromNow, NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { forecasts } from './weather.tables';

/** A tenth of a degree, which is about 11 km. */
const CELL_DECIMALS = 1;
const FRESH_MINUTES = 30;
const RETRY_MINUTES = 1;

type Stored = typeof forecasts.$inferSelect | undefined;

/** Requests for one cell that overlap share one look-up, and so one refresh. */
export function createWeatherReader(context: Context): (point: Point) => Promise<Weather> {
  const lookUps = new Map<string, Promise<Stored>>();

  return async ({ lat, lng }) => {
    if (!context.weatherSource) throw new Refusal('weather_not_set_up');

    const centre = { lat: round(lat, CELL_DECIMALS), lng: round(lng, CELL_DECIMALS) };
    const cell = cellAt(centre);

    if (!lookUps.has(cell)) {
      const started = lookUp(context, context.weatherSource, centre);
      lookUps.set(
        cell,
        started.finally(() => lookUps.delete(cell)),
      );
    }

    const stored = await lookUps.get(cell);
    const outlook = stored && outlookAt(Date.now(), stored.hours);
    if (!outlook) throw new Refusal('weather_unavailable');

    return { ...outlook, utc_offset_s: stored.utc_offset_s, updated_at: stored.updated_at };
  };
}

function cellAt(centre: Point): string {
  return `${centre.lat},${centre.lng}`;
}

async function lookUp(
  { database, logger }: Context,
  source: WeatherSource,
  centre: Point,
): Promise<Stored> {
  const db = database.asOwner;
  const isThisCell = eq(forecasts.cell, cellAt(centre));

  const [last] = await db
    .select({ ...getTableColumns(forecasts), isDue: lte(forecasts.refresh_at, NOW) })
    .from(forecasts)
    .where(isThisCell);
  if (last && !last.isDue) return last;

  try {
    return await store(db, cellAt(centre), await source.forecastAt(centre));
  } catch (error) {
    logger.warn('forecast not refreshed', describeError(error));

    // Otherwise every request would wait for a source that is down.
    await db
      .update(forecasts)
      .set({ refresh_at: minutesFromNow(RETRY_MINUTES) })
      .where(isThisCell);
    return last;
  }
}

async function store(db: Queries, cell: string, forecast: Forecast): Promise<Stored> {
  if (!outlookAt(Date.now(), forecast.hours)) throw new Error('The source has no coming hours.');

  const fresh = { ...forecast, updated_at: NOW, refresh_at: minutesFromNow(FRESH_MINUTES) };
  const [stored] = await db
    .insert(forecasts)
    .values({ cell, ...fresh })
    .onConflictDoUpdate({ target: forecasts.cell, set: fresh })
    .returning();

  return stored;
}
