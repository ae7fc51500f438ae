import { PAISE_PER_RUPEE, paiseSchema, refuseAs, type Split } from '@tapri/contract';
import { sumBy } from 'es-toolkit';
import * as z from 'zod';

import { formatPaise } from '@shared/utils/money';

const RUPEE_SIGNS = /^(₹|rs\.?)\s*|\s*(\/-|\.)$/gi;

// A comma only groups digits. "12,50" may mean 12.50, so it is refused rather than read as 1,250.
const AMOUNT = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d{1,2})?$/;

/** Reads "250", "₹1,249.50" or "Rs. 250/-" as paise. */
export const typedAmountSchema = z
  .string()
  .overwrite(typed => typed.trim().replace(RUPEE_SIGNS, ''))
  .regex(AMOUNT, refuseAs('invalid_amount'))
  .transform(amount => Math.round(Number(amount.replaceAll(',', '')) * PAISE_PER_RUPEE))
  .pipe(paiseSchema);

export { formatPaise };

export function formatTotal({ shares }: Split): string {
  return formatPaise(sumBy(shares, share => share.paise));
}

/** A valid UPI ID holds only characters that a query allows, so its "@" stays as it is. */
export function upiLinkFor({ upi_id, title }: Split, payeeName: string, paise: number): string {
  const [name, note] = [payeeName, title].map(encodeURIComponent);
  const amount = (paise / PAISE_PER_RUPEE).toFixed(2);

  return `upi://pay?pa=${upi_id}&pn=${name}&am=${amount}&cu=INR&tn=${note}`;
}
