import { range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { splitEvenly } from './splits';

const amountsOf = (paise, people) =>
  splitEvenly(paise, range(people).map(String)).map(share => share.paise);

test('₹250 split three ways is 84, 83 and 83', () => {
  expect(amountsOf(25_000, 3)).toEqual([8400, 8300, 8300]);
});

test('any total adds up exactly, in shares that differ by a rupee at most', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 10_000_000 }),
      fc.integer({ min: 1, max: 32 }),
      (paise, people) => {
        const amounts = amountsOf(paise, people);

        expect(sum(amounts)).toBe(paise);
        expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(100);
      },
    ),
  );
});
