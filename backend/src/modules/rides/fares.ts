import type { RideQuote, Vehicle } from '@tapri/contract';

import { tariffFor, type Tariff } from './tariffs';
import type { Trip } from './trip';

// Every figure in this file is an assumption: no provider publishes its fares or waits.

const YEARLY_INFLATION = 0.05;
const PRICE_YEAR = 2027;
const ROUND_TO_RUPEES = 5;

/** The usual fare under each kind of pricing, as multiples of the tariff. */
const SPREADS = {
  meter: { low: 1, high: 1.15 },
  fixed: { low: 1, high: 1.2 },
  surge: { low: 1, high: 1.35 },
  bid: { low: 0.85, high: 1.15 },
  shared: { low: 0.8, high: 1.2 },
  // Round the median of what members were quoted.
  reported: { low: 0.9, high: 1.1 },
};

const PICKUP_MINUTES: Record<Vehicle, number> = { bike: 4, auto: 5, cab: 7, pool: 15 };

export type Pricing = keyof typeof SPREADS;

type Estimate = Omit<RideQuote, 'provider' | 'product' | 'deep_link' | 'android_package'>;

export function estimate(trip: Trip, vehicle: Vehicle, pricing: Pricing): Estimate {
  const tariff = tariffFor(vehicle, trip.area);
  const fare = meterFare(tariff, trip);

  return {
    vehicle,
    ...fareRange(fare, pricing),
    tariff_fare: fare,
    eta_min: PICKUP_MINUTES[vehicle],
    trip_min: trip.minutes,
    basis: tariff.basis,
    is_night_rate: nightExtra(tariff, trip.hour) > 0,
  };
}

export function fareRange(
  fare: number,
  pricing: Pricing,
): Pick<RideQuote, 'fare_min' | 'fare_max'> {
  const steps = fare / ROUND_TO_RUPEES;

  return {
    fare_min: Math.floor(steps * SPREADS[pricing].low) * ROUND_TO_RUPEES,
    fare_max: Math.ceil(steps * SPREADS[pricing].high) * ROUND_TO_RUPEES,
  };
}

/** What a meter set to the tariff would show, in whole rupees. */
export function meterFare(tariff: Tariff, { km, hour }: Pick<Trip, 'km' | 'hour'>): number {
  const byDay = tariff.minimum.rupees + Math.max(0, km - tariff.minimum.km) * tariff.perKm;

  return Math.round(byDay * (1 + nightExtra(tariff, hour)) * inflationOf(tariff));
}

function nightExtra({ night }: Tariff, hour: number): number {
  if (!night) return 0;

  const isNight =
    night.from < night.until
      ? hour >= night.from && hour < night.until
      : hour >= night.from || hour < night.until;

  return isNight ? night.extra : 0;
}

function inflationOf({ basis, since }: Tariff): number {
  if (basis !== 'adjusted' || !since) return 1;

  return (1 + YEARLY_INFLATION) ** (PRICE_YEAR - new Date(since).getUTCFullYear());
}
