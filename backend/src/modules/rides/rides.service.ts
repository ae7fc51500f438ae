import type { RideComparison } from '@tapri/contract';
import { sortBy, withTimeout } from 'es-toolkit';

import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { Refusal } from '../../errors';
import { corrected, type Correction } from './reports.service';
import { crossesSea, isAllowed, type Trip } from './trip';

const PROVIDER_TIMEOUT_MS = 3000;

export async function compareRides(
  { rideProviders, logger }: Pick<Context, 'rideProviders' | 'logger'>,
  trip: Trip,
  corrections: Correction[],
): Promise<RideComparison> {
  const answers = rideProviders
    .filter(provider => provider.operatesIn(trip.area))
    .map(provider =>
      withTimeout(() => provider.quote(trip), PROVIDER_TIMEOUT_MS).catch((error: unknown) => {
        logger.warn('ride provider failed', { provider: provider.name, ...describeError(error) });
        return [];
      }),
    );

  const quotes = (await Promise.all(answers))
    .flat()
    .filter(quote => isAllowed(quote.vehicle, trip))
    .map(quote => corrected(quote, corrections));
  if (quotes.length === 0) throw new Refusal('no_quotes');

  return {
    ...wholeList(sortBy(quotes, ['fare_min', 'fare_max'])),
    distance_km: trip.km,
    city: trip.area.market,
    crosses_sea: crossesSea(trip),
  };
}
