import * as z from 'zod';

import { daySchema, idSchema, listOf, textSchema } from './common';
import { refuseAs } from './errors';
import { livedDaySchema, sentCheckInSchema } from './vitals';

const MAX_SYMPTOMS = 20;
export const MAX_SYMPTOM_LENGTH = 80;
const CYCLES_AVERAGED = 6;
const USUAL_CYCLE_DAYS = 28;
/** A longer gap between two starts is a break in logging. */
const LONGEST_CYCLE_DAYS = 90;
/** A period with no end is running for this long. */
export const RUNNING_DAYS = 10;
const DAY_MS = 24 * 60 * 60_000;

const symptomSchema = textSchema
  .min(1, refuseAs('invalid_symptom'))
  .max(MAX_SYMPTOM_LENGTH, refuseAs('invalid_symptom'));

const symptomsSchema = z
  .array(symptomSchema)
  .overwrite(symptoms => [...new Set(symptoms)])
  .max(MAX_SYMPTOMS, refuseAs('too_many_symptoms'));

/** They replace the day's symptoms. With none, the day is forgotten. */
export const sentSymptomsSchema = sentCheckInSchema
  .pick({ health_cleared_at: true })
  .extend({ symptoms: symptomsSchema });

export const symptomDaySchema = z.object({ day: daySchema, symptoms: z.array(z.string()) });

export const periodSchema = z
  .object({
    start_date: livedDaySchema,
    end_date: livedDaySchema.nullable().default(null),
    symptoms: symptomsSchema.default([]),
  })
  .refine(({ start_date, end_date }) => end_date === null || end_date >= start_date, {
    ...refuseAs('end_before_start'),
    path: ['end_date'],
  });

export const cycleLogSchema = z.object({
  id: idSchema,
  profile_id: idSchema,
  start_date: daySchema,
  end_date: daySchema.nullable(),
  symptoms: z.array(z.string()),
});

export const cycleHistorySchema = listOf(cycleLogSchema).extend({
  predicted_start: daySchema.nullable(),
});

export type Period = z.infer<typeof periodSchema>;
export type SentSymptoms = z.infer<typeof sentSymptomsSchema>;
export type SymptomDay = z.infer<typeof symptomDaySchema>;
export type CycleLog = z.infer<typeof cycleLogSchema>;

/** The last start plus the rounded mean of the last six cycles at most. Null under two periods. */
export function predictNextStart(periods: Pick<Period, 'start_date'>[]): string | null {
  if (periods.length < 2) return null;

  // Read as UTC, every day is equally long, so the answer is the same in any time zone.
  const starts = periods
    .map(period => Date.parse(period.start_date) / DAY_MS)
    .sort((one, other) => one - other);
  const lengths = starts
    .map((start, place) => (starts[place + 1] ?? Infinity) - start)
    .filter(gap => gap <= LONGEST_CYCLE_DAYS)
    .slice(-CYCLES_AVERAGED);

  const total = lengths.reduce((sum, length) => sum + length, 0);
  const length = lengths.length > 0 ? Math.round(total / lengths.length) : USUAL_CYCLE_DAYS;

  return new Date((Math.max(...starts) + length) * DAY_MS).toISOString().slice(0, 10);
}
