import { pointSchema, type Place } from '@tapri/contract';
import * as z from 'zod';

export const pickedPlaceSchema = pointSchema.extend({
  name: z.string(),
  /** The city and state, where they are known. */
  region: z.string().optional(),
  source: z.enum(['search', 'pin', 'device']),
});

export type PickedPlace = z.infer<typeof pickedPlaceSchema>;

export function toPickedPlace({ name, city, state, lat, lng }: Place): PickedPlace {
  const region = city === name || city === state ? state : `${city}, ${state}`;

  return { name, region, lat, lng, source: 'search' };
}

export function keyOf({ name, lat, lng }: Place | PickedPlace): string {
  return [name, lat, lng].join();
}
