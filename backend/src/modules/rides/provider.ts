import { VEHICLES, type RideQuote, type Vehicle } from '@tapri/contract';

import type { Area } from './areas';
import { estimate, type Pricing } from './fares';
import type { Trip } from './trip';

const PRODUCTS: Record<Vehicle, string> = { bike: 'Bike', auto: 'Auto', cab: 'Cab', pool: 'Pool' };

export interface RideProvider {
  name: string;
  operatesIn(area: Area): boolean;
  quote(trip: Trip): Promise<RideQuote[]>;
}

interface Description extends Omit<RideProvider, 'quote'> {
  /** The vehicles that it offers, and how it prices each. */
  pricing: Partial<Record<Vehicle, Pricing>>;
  linkTo(trip: Trip): string;
  /** For a provider whose link does not open its Android app. */
  androidPackage?: string;
}

/** A provider without a fare API. Its quotes come from the fare model. */
export function estimatedProvider(provider: Description): RideProvider {
  return {
    name: provider.name,
    operatesIn: provider.operatesIn,
    quote: async trip =>
      VEHICLES.flatMap(vehicle => {
        const pricing = provider.pricing[vehicle];
        if (!pricing) return [];

        return {
          provider: provider.name,
          product: PRODUCTS[vehicle],
          ...estimate(trip, vehicle, pricing),
          deep_link: provider.linkTo(trip),
          android_package: provider.androidPackage ?? null,
        };
      }),
  };
}
