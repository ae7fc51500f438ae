import type { RideComparison, RideRequest } from '@tapri/contract';
import { sortBy, withTimeout } from 'es-toolkit';

import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { Refusal } from '../../errors';
import { planTrip } from './trip';

const PROVIDER_TIMEOUT_MS = 3000;

export async function compareRides(
  { rideProviders, logger }: Pick<Context, 'rideProviders' | 'logger'>,
  request: RideRequest,
): Promise<RideComparison> {
  const trip = planTrip(request);

  const answers = rideProviders
    .filter(provider => provider.operatesIn(trip.area))
    .map(provider =>
      withTimeout(() => provider.quote(trip), PROVIDER_TIMEOUT_MS).catch((error: unknown) => {
        logger.warn('ride provider failed', { provider: provider.name, ...describeError(error) });
        return [];
      }),
    );

  const quotes = (await Promise.all(answers)).flat();
  if (quotes.length === 0) throw new Refusal('no_quotes');

  return { ...wholeList(sortBy(quotes, ['fare_min', 'fare_max'])), distance_km: trip.km };
}
