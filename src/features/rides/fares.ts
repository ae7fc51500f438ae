import { withPlainDigits, type RideQuote, type Vehicle } from '@tapri/contract';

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

/** Where two ranges overlap, nobody knows which ride is the cheaper. */
export function isSurelyLowest(quote: RideQuote, among: RideQuote[]): boolean {
  return (
    among.length > 1 && among.every(other => other === quote || quote.fare_max < other.fare_min)
  );
}

/** "₹1,249.50" and "Rs 1250/-" are both 1250. Anything else is NaN. */
export function readFare(typed: string): number {
  return Math.round(Number(withPlainDigits(typed).replace(/₹|rs\.?|\/-|,/gi, '')));
}
