import { checkInSchema, cycleLogSchema, MEASURES, type CheckIn } from '@tapri/contract';
import * as z from 'zod';

import { defineKind, type EntryOf } from '@shared/outbox/entry';

/** The phone's copy of a member's health data. Check-ins and symptoms are keyed by their day. */
export const healthCopySchema = z.object({
  /** The profile's `health_cleared_at` under which all of this was gathered. */
  clearedAt: z.string().nullable(),
  isDownloaded: z.boolean(),
  stored: z.record(z.string(), checkInSchema),
  /** Whether a deletion on another phone took unsent check-ins with it. */
  hasDroppedUnsent: z.boolean(),
  /** Newest first. */
  cycleLogs: z.array(cycleLogSchema),
  symptoms: z.record(z.string(), z.array(z.string())).default({}),
});

export const CHECK_IN = defineKind({
  name: 'check-in',
  nature: 'checkIn',
  schema: z.object({
    day: z.string(),
    checkIn: checkInSchema,
    untouched: z.array(z.enum(MEASURES)),
    /** The copy's, when the check-in was made. */
    clearedAt: z.string().nullable(),
  }),
  laneOf: () => 'check-ins',
  subjectOf: ({ day }) => day,
});

export const SYMPTOMS = defineKind({
  name: 'symptoms',
  nature: 'change',
  schema: z.object({
    day: z.string(),
    symptoms: z.array(z.string()),
    clearedAt: z.string().nullable(),
  }),
  laneOf: () => 'symptoms',
  subjectOf: ({ day }) => day,
});

export type Unsent = EntryOf<typeof CHECK_IN>;
export type SavedHealth = z.infer<typeof healthCopySchema>;

/** The copy, with the check-ins that wait in the outbox. */
export interface HealthState extends SavedHealth {
  unsent: Record<string, Unsent>;
}

export function emptyHealth(clearedAt: string | null): SavedHealth {
  return {
    clearedAt,
    isDownloaded: false,
    stored: {},
    hasDroppedUnsent: false,
    cycleLogs: [],
    symptoms: {},
  };
}

/** The check-in that counts for a day: the one on its way, or else the one that is stored. */
export function checkInOn({ stored, unsent }: HealthState, day: string): CheckIn | undefined {
  const latest = unsent[day];

  return latest && !latest.failure ? latest.payload.checkIn : stored[day];
}
