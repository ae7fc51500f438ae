import * as z from 'zod';

import { textSchema } from './common';

const MAX_NAME_LENGTH = 100;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

// `Number` reads a blank as 0, which is a real place on the equator.
const numeralSchema = z.string().trim().min(1).transform(Number);

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const pointQuerySchema = z.object({
  lat: numeralSchema.pipe(latitudeSchema),
  lng: numeralSchema.pipe(longitudeSchema),
});

export const placeNameSchema = textSchema.max(MAX_NAME_LENGTH);

export const placeSearchSchema = pointQuerySchema
  .partial()
  .extend({ q: placeNameSchema })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng.');

/** A town is its own `city`. */
export const placeSchema = pointSchema.extend({
  name: z.string(),
  city: z.string(),
  state: z.string(),
  /** It is only the town or the area of what was searched for. */
  is_inexact: z.boolean().optional(),
  /** It comes from OpenStreetMap, which must be credited where it is shown. */
  is_from_osm: z.boolean().optional(),
});

export type Point = z.infer<typeof pointSchema>;
export type Place = z.infer<typeof placeSchema>;
