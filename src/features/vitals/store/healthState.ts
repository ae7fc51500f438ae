import { checkInSchema, cycleLogSchema, type CheckIn } from '@tapri/contract';
import * as z from 'zod';

const unsentSchema = z.object({
  checkIn: checkInSchema,
  /** The error code, once the server has refused it. */
  refusal: z.string().nullable(),
});

/** All that the phone holds of a member's health. Check-ins are keyed by their day. */
export const healthStateSchema = z.object({
  /** The profile's `health_cleared_at` under which all of this was gathered. */
  clearedAt: z.string().nullable(),
  isDownloaded: z.boolean(),
  stored: z.record(z.string(), checkInSchema),
  unsent: z.record(z.string(), unsentSchema),
  /** Whether a deletion on another phone took unsent check-ins with it. */
  hasDroppedUnsent: z.boolean(),
  /** Newest first. */
  cycleLogs: z.array(cycleLogSchema),
});

export type Unsent = z.infer<typeof unsentSchema>;
export type HealthState = z.infer<typeof healthStateSchema>;

export function emptyHealth(clearedAt: string | null): HealthState {
  return {
    clearedAt,
    isDownloaded: false,
    stored: {},
    unsent: {},
    hasDroppedUnsent: false,
    cycleLogs: [],
  };
}

/** The check-in that counts for a day: the one on its way, or else the one that is stored. */
export function checkInOn({ stored, unsent }: HealthState, day: string): CheckIn | undefined {
  const latest = unsent[day];

  return latest && !latest.refusal ? latest.checkIn : stored[day];
}
