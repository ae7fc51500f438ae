import * as z from 'zod';

import { idSchema, labelSchema } from './common';
import { refuseAs } from './errors';

export const PAISE_PER_RUPEE = 100;
export const MAX_PAISE = 100_000 * PAISE_PER_RUPEE;

/** A balance can be under a rupee, so a payment can be too. */
export const paymentPaiseSchema = z
  .int(refuseAs('invalid_amount'))
  .min(1, refuseAs('invalid_amount'))
  .max(MAX_PAISE, refuseAs('invalid_amount'));

export const paiseSchema = paymentPaiseSchema.min(PAISE_PER_RUPEE, refuseAs('invalid_amount'));

export const upiIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9._-]{2,200}@[a-z][a-z0-9.]{1,50}$/, refuseAs('invalid_upi_id'));

const shareSchema = z.object({ profile_id: idSchema, paise: paiseSchema });

/** A bill. The total is the sum of the shares, so the two cannot disagree. */
export const splitSchema = z.object({
  kind: z.literal('split'),
  title: labelSchema(50, 'invalid_split_title'),
  /** Without it, the sender paid. */
  paid_by: idSchema.optional(),
  /** Only ever the sender's own. */
  upi_id: upiIdSchema.optional(),
  shares: z
    .array(shareSchema)
    .min(1)
    .refine(shares => new Set(shares.map(share => share.profile_id)).size === shares.length),
});

/** Money that has changed hands outside Tapri. Its sender is one of the two. */
export const paymentSchema = z
  .object({ kind: z.literal('payment'), from: idSchema, to: idSchema, paise: paymentPaiseSchema })
  .refine(({ from, to }) => from !== to, refuseAs('not_yourself'));

/** Asks one member to pay its sender. */
export const paymentReminderSchema = z.object({
  kind: z.literal('reminder'),
  profile_id: idSchema,
  paise: z.int().positive(),
});

export type Share = z.infer<typeof shareSchema>;
export type Split = z.infer<typeof splitSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentReminder = z.infer<typeof paymentReminderSchema>;

export function totalOf(shares: Share[]): number {
  return shares.reduce((total, share) => total + share.paise, 0);
}

/** Shares are whole rupees. What is left over goes to the first people, up to a rupee each. */
export function splitByWeight(
  totalPaise: number,
  people: { profile_id: string; weight: number }[],
): Share[] {
  const weights = people.reduce((sum, { weight }) => sum + weight, 0);
  const rounded = people.map(({ profile_id, weight }) => ({
    profile_id,
    paise: Math.floor((totalPaise * weight) / (weights * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE,
  }));
  const leftOver = totalPaise - totalOf(rounded);

  return rounded.map(({ profile_id, paise }, index) => {
    const stillLeft = Math.max(0, leftOver - index * PAISE_PER_RUPEE);

    return { profile_id, paise: paise + Math.min(stillLeft, PAISE_PER_RUPEE) };
  });
}

export function splitEvenly(totalPaise: number, profileIds: string[]): Share[] {
  return splitByWeight(
    totalPaise,
    profileIds.map(profile_id => ({ profile_id, weight: 1 })),
  );
}
