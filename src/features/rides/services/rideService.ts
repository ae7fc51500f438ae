import {
  readableItemsOf,
  rideComparisonSchema,
  rideRequestSchema,
  type FareReport,
  type RideComparison,
  type RideRequest,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const rideService = {
  async compare(api: Api, trip: RideRequest): Promise<RideComparison> {
    const response = await api.post('/rides/quotes', rideRequestSchema.parse(trip));
    return rideComparisonSchema
      .extend({ items: readableItemsOf(rideComparisonSchema.shape.items.element) })
      .parse(response.data);
  },

  async reportFare(api: Api, report: FareReport): Promise<void> {
    await api.put('/rides/fare-report', report);
  },
};
