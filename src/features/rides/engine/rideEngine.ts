import type { Engine, Session } from '@shared/session/session';

import { rideService } from '../services/rideService';
import { FARE_REPORT } from '../store/kinds';

/** Tells the outbox how a fare report reaches the server. */
export function createRideEngine({ outbox, api }: Session): Engine {
  outbox.handle(FARE_REPORT, ({ payload }) => rideService.reportFare(api, payload));

  return {};
}
