import { divide, EQUALLY, inTurnFrom } from './division';

const IDS = ['asha', 'bilal', 'chitra'];

test('the odd rupee can fall on anyone', () => {
  const unlucky = [0, 0.5, 0.99].map(draw => {
    const { shares } = divide(25_000, inTurnFrom(draw, IDS), 'asha', EQUALLY);
    return shares.find(share => share.paise === 8400).profile_id;
  });

  expect(unlucky).toEqual(IDS);
});

test('exact amounts are read as people type them, and a blank or zero is no share', () => {
  const exact = { asha: '0', bilal: '₹1,200.50', chitra: ' ' };

  expect(divide(120_050, IDS, 'asha', { ...EQUALLY, way: 'exact', exact })).toEqual({
    shares: [{ profile_id: 'bilal', paise: 120_050 }],
  });
});

test.each([
  ['exact', '12,50', 'badAmount'],
  ['shares', '1.5', 'badShares'],
  ['shares', '-1', 'badShares'],
])('in a bill by %s, "%s" is refused', (way, typed, kind) => {
  const division = { ...EQUALLY, way, [way]: { bilal: typed } };

  expect(divide(25_000, IDS, 'asha', division).problem).toEqual({ kind });
});
