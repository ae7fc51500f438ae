import { lt } from 'drizzle-orm';

import { FORECAST_DAYS } from '../../adapters/weather';
import type { ServerOptions } from '../../context';
import { daysFromNow } from '../../db/columns';
import { forecasts } from './weather.tables';

export async function purgeSpentForecasts({ database }: ServerOptions): Promise<void> {
  await database.asOwner
    .delete(forecasts)
    .where(lt(forecasts.updated_at, daysFromNow(-FORECAST_DAYS)));
}
