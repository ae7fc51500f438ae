import * as z from 'zod';

import { listOf, textSchema } from './common';
import { placeNameSchema, pointSchema } from './places';

export const VEHICLES = ['bike', 'auto', 'cab', 'pool'] as const;

/**
 * What a fare is worked out from: a current official tariff, the rate that drivers charge in place
 * of an old one, an old one brought forward for inflation, or our own default.
 */
export const FARE_BASES = ['official', 'drivers', 'adjusted', 'assumed'] as const;

/** How many members must report a provider's fares before they correct its estimate. */
export const MIN_FARE_REPORTS = 5;

export const rideRequestSchema = z.object({
  pickup: pointSchema,
  drop: pointSchema.extend({ name: placeNameSchema.optional() }),
  depart_at: z.iso.datetime({ offset: true }).optional(),
});

export const rideQuoteSchema = z.object({
  provider: z.string(),
  product: z.string(),
  vehicle: z.enum(VEHICLES),
  fare_min: z.int(),
  fare_max: z.int(),
  eta_min: z.int(),
  trip_min: z.int(),
  basis: z.enum(FARE_BASES),
  is_night_rate: z.boolean(),
  deep_link: z.url({ protocol: /^https$/ }),
  /** Null when the link itself opens the app, with the trip filled in. */
  android_package: z.string().nullable(),
  /** What the tariff gives for this trip. A fare report is measured against it. */
  tariff_fare: z.int().optional(),
  /** How many members' reports set the range, if enough have. */
  report_count: z.int().optional(),
});

export const rideComparisonSchema = listOf(rideQuoteSchema).extend({
  distance_km: z.number(),
  /** The city under which this trip's fare reports count. */
  city: z.string().optional(),
  /** The straight line crosses the sea, so the road may be far longer, or there may be none. */
  crosses_sea: z.boolean().optional(),
});

const rupeesSchema = z.int().min(1).max(100_000);

/** What a provider quoted to a member. It has no field for a position. */
export const fareReportSchema = z.object({
  provider: textSchema.max(100),
  vehicle: z.enum(VEHICLES),
  city: textSchema.max(200),
  tariff_fare: rupeesSchema,
  fare: rupeesSchema,
});

/** Leaves room for discounts and for the highest surge, and none for a digit too many or too few. */
export function isLikelyFare(fare: number, tariffFare: number): boolean {
  return fare >= tariffFare * 0.3 && fare <= tariffFare * 3;
}

export type Vehicle = (typeof VEHICLES)[number];
export type FareBasis = (typeof FARE_BASES)[number];
export type RideRequest = z.infer<typeof rideRequestSchema>;
export type RideQuote = z.infer<typeof rideQuoteSchema>;
export type RideComparison = z.infer<typeof rideComparisonSchema>;
export type FareReport = z.infer<typeof fareReportSchema>;
