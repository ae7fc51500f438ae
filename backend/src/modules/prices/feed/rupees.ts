const CURRENCY_BEFORE = /^(₹|rs\.?|inr)\s*/i;
const CURRENCY_AFTER = /\.?\s?(\/-)?\s?(₹|rs\.?|inr|rupees)?$/i;

/** Each way to write an amount, with the whole rupees and the paise as its two groups. */
const AMOUNTS = [
  // 1,24,900.50, 124,900.50 and 124 900.50
  /^([1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d+))?$/,
  // 124900.50, but not 1.299, which may be one rupee or a thousand
  /^(?!\d{1,3}\.\d{3}$)(\d+)(?:\.(\d+))?$/,
  // 124900,50 and 124.900,50, from a spreadsheet that is set to decimal commas
  /^(\d+|\d{1,3}(?:[. ]\d{3})+),(\d{1,2})$/,
];

/** A price as people write it, to the nearest rupee. Null when it is not plainly one in rupees. */
export function parseRupees(written: string): number | null {
  const amount = written.normalize('NFKC').replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, '');

  for (const pattern of AMOUNTS) {
    const [, rupees, paise = '0'] = pattern.exec(amount) ?? [];
    if (rupees) return Math.round(Number(`${rupees.replace(/\D/g, '')}.${paise}`));
  }

  return null;
}
