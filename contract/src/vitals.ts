import * as z from 'zod';

import { daySchema, idSchema, timeSchema } from './common';
import { refuseAs, type ErrorCode } from './errors';

export const MEASURES = ['sleep_h', 'mood', 'energy', 'water_glasses'] as const;
export type Measure = (typeof MEASURES)[number];

export const MEASURE_RANGES = {
  sleep_h: { min: 0, max: 24, step: 0.5 },
  mood: { min: 1, max: 5, step: 1 },
  energy: { min: 1, max: 5, step: 1 },
  water_glasses: { min: 0, max: 30, step: 1 },
};

const EARLIEST_DAY = '1970-01-01';
const FURTHEST_AHEAD_OF_UTC_MS = 14 * 60 * 60_000;

// The server does not know a phone's time zone, so a day is in the future until it begins somewhere.
function hasBegunSomewhere(day: string): boolean {
  return Date.parse(day) <= Date.now() + FURTHEST_AHEAD_OF_UTC_MS;
}

/** A phone's local date, up to its today. */
export const livedDaySchema = z.iso
  .date({ ...refuseAs('invalid_date'), abort: true })
  .refine(day => day >= EARLIEST_DAY, refuseAs('invalid_date'))
  .refine(hasBegunSomewhere, refuseAs('future_date'));

function measureSchema(measure: Measure, code: ErrorCode): z.ZodNumber {
  const { min, max, step } = MEASURE_RANGES[measure];
  const isOnScale = (value: number): boolean => value >= min && value <= max && value % step === 0;

  return z.number(refuseAs(code)).refine(isOnScale, refuseAs(code));
}

export const checkInSchema = z.object({
  sleep_h: measureSchema('sleep_h', 'invalid_sleep'),
  mood: measureSchema('mood', 'invalid_mood'),
  energy: measureSchema('energy', 'invalid_energy'),
  water_glasses: measureSchema('water_glasses', 'invalid_water'),
});

export const sentCheckInSchema = checkInSchema.extend({
  /** The profile's value when the check-in was made. A deletion since then refuses it. */
  health_cleared_at: timeSchema.nullable().optional(),
  /** Measures that hold only the form's starting value, which never replaces a stored one. */
  untouched: z
    .array(z.enum(MEASURES))
    .max(MEASURES.length - 1)
    .optional(),
});

export const vitalsDaySchema = z.object({ day: livedDaySchema });

export const vitalsRangeSchema = z
  .object({ from: daySchema, to: daySchema, cursor: daySchema })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...refuseAs('end_before_start'),
    path: ['to'],
  });

export const vitalEntrySchema = checkInSchema.extend({
  id: idSchema,
  profile_id: idSchema,
  day: daySchema,
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type SentCheckIn = z.infer<typeof sentCheckInSchema>;
export type VitalsRange = z.infer<typeof vitalsRangeSchema>;
export type VitalEntry = z.infer<typeof vitalEntrySchema>;

/** On the answer to `DELETE /health-data`: the new `health_cleared_at`. */
export const CLEARED_AT_HEADER = 'health-cleared-at';
