import * as z from 'zod';

import { listOf } from './common';
import { placeNameSchema, pointSchema } from './places';

export const VEHICLES = ['bike', 'auto', 'cab', 'pool'] as const;

/**
 * What a fare is worked out from: a current official tariff, the rate that drivers charge in place
 * of an old one, an old one brought forward for inflation, or our own default.
 */
export const FARE_BASES = ['official', 'drivers', 'adjusted', 'assumed'] as const;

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
});

export const rideComparisonSchema = listOf(rideQuoteSchema).extend({ distance_km: z.number() });

export type Vehicle = (typeof VEHICLES)[number];
export type FareBasis = (typeof FARE_BASES)[number];
export type RideRequest = z.infer<typeof rideRequestSchema>;
export type RideQuote = z.infer<typeof rideQuoteSchema>;
export type RideComparison = z.infer<typeof rideComparisonSchema>;
