import * as z from 'zod';

import { idSchema, textSchema } from './common';
import { refuseAs } from './errors';

export const PAISE_PER_RUPEE = 100;

const MAX_RUPEES = 100_000;
const MAX_TITLE_LENGTH = 50;

export const paiseSchema = z
  .int(refuseAs('invalid_amount'))
  .min(PAISE_PER_RUPEE, refuseAs('invalid_amount'))
  .max(MAX_RUPEES * PAISE_PER_RUPEE, refuseAs('invalid_amount'));

const shareSchema = z.object({ profile_id: idSchema, paise: paiseSchema });

/** A bill that its sender paid. The total is the sum of the shares, so the two cannot disagree. */
export const splitSchema = z.object({
  kind: z.literal('split'),
  title: textSchema
    .min(1, refuseAs('invalid_split_title'))
    .max(MAX_TITLE_LENGTH, refuseAs('invalid_split_title')),
  upi_id: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z0-9._-]{2,200}@[a-z][a-z0-9.]{1,50}$/, refuseAs('invalid_upi_id')),
  shares: z
    .array(shareSchema)
    .min(1)
    .refine(shares => new Set(shares.map(share => share.profile_id)).size === shares.length),
});

export type Share = z.infer<typeof shareSchema>;
export type Split = z.infer<typeof splitSchema>;

/** Shares are whole rupees. What is left over goes to the first people, up to a rupee each. */
export function splitEvenly(totalPaise: number, profileIds: string[]): Share[] {
  const even = Math.floor(totalPaise / profileIds.length / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
  const leftOver = totalPaise - even * profileIds.length;

  return profileIds.map((profile_id, index) => {
    const stillLeft = Math.max(0, leftOver - index * PAISE_PER_RUPEE);

    return { profile_id, paise: even + Math.min(stillLeft, PAISE_PER_RUPEE) };
  });
}
