import type { RideQuote, Vehicle } from '@tapri/contract';

import { formatRupees } from '@shared/utils/money';

export type VehicleFilter = Vehicle | 'all';

/** "₹110–130". */
export function fareRangeOf({
  fare_min,
  fare_max,
}: Pick<RideQuote, 'fare_min' | 'fare_max'>): string {
  return `${formatRupees(fare_min)}–${formatRupees(fare_max).replace('₹', '')}`;
}

/** Every quote is shown when none is for the chosen vehicle. */
export function shownQuotes(quotes: RideQuote[], filter: VehicleFilter): RideQuote[] {
  const matching = quotes.filter(quote => quote.vehicle === filter);

  return matching.length > 0 ? matching : quotes;
}
