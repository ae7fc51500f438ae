import { PAISE_PER_RUPEE } from '@tapri/contract';

const INDIAN_DIGITS = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

/** "₹1,24,900". */
export function formatRupees(amount: number): string {
  return `₹${INDIAN_DIGITS.format(amount)}`;
}

/** "₹84", or "₹83.50". */
export function formatPaise(paise: number): string {
  const rupees = formatRupees(Math.floor(paise / PAISE_PER_RUPEE));
  const rest = paise % PAISE_PER_RUPEE;

  return rest === 0 ? rupees : `${rupees}.${String(rest).padStart(2, '0')}`;
}
