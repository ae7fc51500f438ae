import {
  PAISE_PER_RUPEE,
  paiseSchema,
  paymentPaiseSchema,
  refuseAs,
  withPlainDigits,
} from '@tapri/contract';
import * as z from 'zod';

const RUPEE_SIGNS = /^(₹|rs\.?)\s*|\s*(\/-|\.)$/gi;

// A comma only groups digits. "12,50" may mean 12.50, so it is refused rather than read as 1,250.
const AMOUNT = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d{1,2})?$/;

/** Reads "250", "₹1,249.50" or "Rs. 250/-" as paise. */
const typedPaiseSchema = z
  .string()
  .overwrite(typed => withPlainDigits(typed).trim().replace(RUPEE_SIGNS, ''))
  .regex(AMOUNT, refuseAs('invalid_amount'))
  .transform(amount => Math.round(Number(amount.replaceAll(',', '')) * PAISE_PER_RUPEE));

export const typedAmountSchema = typedPaiseSchema.pipe(paiseSchema);
export const typedPaymentSchema = typedPaiseSchema.pipe(paymentPaiseSchema);

export function standingOf(paise: number): 'owes' | 'isOwed' | 'isSquare' {
  if (paise === 0) return 'isSquare';

  return paise < 0 ? 'owes' : 'isOwed';
}

export const STANDING_COLORS = {
  owes: 'danger',
  isOwed: 'success',
  isSquare: 'secondary',
} as const;

/** A valid UPI ID holds only characters that a query allows, so its "@" stays as it is. */
export function upiLinkFor(upiId: string, payeeName: string, paise: number): string {
  const amount = (paise / PAISE_PER_RUPEE).toFixed(2);

  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${amount}&cu=INR&tn=Tapri`;
}
