import * as z from 'zod';

import { useSaved } from '@shared/session/useSaved';

const choicesSchema = z.object({
  hasLock: z.boolean().default(false),
  asksOnHome: z.boolean().default(true),
  /** The hour of the daily reminder, if there is one. */
  reminderHour: z.int().nullable().default(null),
  remindsOfPeriod: z.boolean().default(false),
});

const AT_FIRST = choicesSchema.parse({});

export type VitalsChoices = z.infer<typeof choicesSchema>;

/** They stay on this phone, and are undefined while they are read. */
export function useVitalsChoices(): [
  VitalsChoices | undefined,
  (changes: Partial<VitalsChoices>) => void,
] {
  const [saved, save] = useSaved('vitalsChoices', choicesSchema);

  return [
    saved === null ? AT_FIRST : saved,
    changes => save({ ...AT_FIRST, ...saved, ...changes }),
  ];
}
