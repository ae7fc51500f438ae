const INDIAN_DIGITS = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

/** "₹1,24,900". */
export function formatRupees(amount: number): string {
  return `₹${INDIAN_DIGITS.format(amount)}`;
}
