import { formatPaise } from '@shared/utils/money';

import { typedAmountSchema } from './amounts';

test.each([
  ['250', 25_000],
  [' ₹ 1,249.5 ', 124_950],
  ['Rs. 250/-', 25_000],
  ['19.99', 1999],
  ['२५०', 25_000],
  ['1,00,000', 10_000_000],
])('"%s" is %i paise', (typed, paise) => {
  expect(typedAmountSchema.parse(typed)).toBe(paise);
});

test.each(['', '0', '-5', '12,50', '1.005', '1e3', '100000.01'])('"%s" is not an amount', typed => {
  expect(typedAmountSchema.safeParse(typed).error.issues[0].message).toBe('invalid_amount');
});

test('paise show only when there are some', () => {
  expect([8400, 124_905].map(formatPaise)).toEqual(['₹84', '₹1,249.05']);
});
