import fc from 'fast-check';

import { transfersFor } from './balances';
import { splitByWeight, totalOf } from './splits';

const SEEDED = { seed: 19, numRuns: 300 };

/** Up to 32 people, whose last balance is whatever makes them sum to zero. */
const anyBalances = fc
  .array(fc.integer({ min: -500_000, max: 500_000 }), { minLength: 1, maxLength: 31, size: 'max' })
  .map(amounts => [...amounts, amounts.reduce((sum, paise) => sum - paise, 0)])
  .map(amounts => amounts.map((paise, index) => ({ profile_id: `p${index}`, paise })));

function afterPaying(balances, { from, to, paise }) {
  const moves = { [from]: paise, [to]: -paise };

  return balances.map(each => ({ ...each, paise: each.paise + (moves[each.profile_id] ?? 0) }));
}

const unsettled = balances => balances.filter(({ paise }) => paise !== 0);

test('the transfers settle everyone', () => {
  const property = fc.property(anyBalances, balances => {
    expect(unsettled(transfersFor(balances).reduce(afterPaying, balances))).toEqual([]);
  });

  fc.assert(property, SEEDED);
});

test('there are fewer transfers than people with a balance', () => {
  const property = fc.property(anyBalances, balances => {
    expect(transfersFor(balances).length).toBeLessThan(Math.max(unsettled(balances).length, 1));
  });

  fc.assert(property, SEEDED);
});

test('making any one transfer leaves the others as they were', () => {
  const property = fc.property(anyBalances, balances => {
    const transfers = transfersFor(balances);

    for (const made of transfers)
      expect(transfersFor(afterPaying(balances, made))).toEqual(
        transfers.filter(each => each !== made),
      );
  });

  fc.assert(property, SEEDED);
});

test('shares by weight add up to the bill', () => {
  const anyWeights = fc.array(fc.integer({ min: 1, max: 99 }), { minLength: 1, maxLength: 32 });
  const property = fc.property(fc.integer({ min: 100, max: 1e7 }), anyWeights, (total, weights) => {
    const people = weights.map((weight, index) => ({ profile_id: `p${index}`, weight }));

    expect(totalOf(splitByWeight(total, people))).toBe(total);
  });

  fc.assert(property, SEEDED);
});
