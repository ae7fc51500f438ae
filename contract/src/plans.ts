import * as z from 'zod';

import { labelSchema, timeSchema } from './common';
import { pointSchema } from './places';

/** An answer to a plan is an index into this. */
export const PLAN_ANSWERS = ['in', 'maybe', 'out'] as const;
/** A plan is over this long after it starts. */
export const PLAN_MINUTES = 60;

const FURTHEST_PLAN_MS = 366 * 24 * 3_600_000;

export const meetingPlaceNameSchema = labelSchema(100, 'invalid_place_name');

export const placeCardSchema = pointSchema.extend({
  kind: z.literal('place'),
  name: meetingPlaceNameSchema,
});

export const planSchema = z.object({
  kind: z.literal('plan'),
  title: labelSchema(80, 'invalid_plan_title'),
  starts_at: timeSchema,
  /** "Back gate" is a place to those who know it, and has no point on a map. */
  place: z.object({ name: meetingPlaceNameSchema, point: pointSchema.optional() }).optional(),
});

export type PlaceCard = z.infer<typeof placeCardSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlanAnswer = (typeof PLAN_ANSWERS)[number];

export function isPlanOver({ starts_at }: Pick<Plan, 'starts_at'>, now: number): boolean {
  return now >= Date.parse(starts_at) + PLAN_MINUTES * 60_000;
}

export function isTooFarAhead({ starts_at }: Pick<Plan, 'starts_at'>, now: number): boolean {
  return Date.parse(starts_at) > now + FURTHEST_PLAN_MS;
}
