import { lt } from 'drizzle-orm';

import { FORECAST_DAYS } from '../../adapters/weather';
import type { ServerOptions } from '../../context';
import { minutesFromNow } from '../../db/columns';
import { forecasts } from './weather.tables';

const MINUTES_PER_DAY = 24 * 60;

export async function purgeSpentForecasts({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(forecasts)
    .where(lt(forecasts.updated_at, minutesFromNow(-FORECAST_DAYS * MINUTES_PER_DAY)));
}
