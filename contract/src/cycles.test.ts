import { predictNextStart } from './cycles';

function predictFrom(...starts: string[]) {
  return predictNextStart(starts.map(start_date => ({ start_date })));
}

test('starts on 1 and 31 January predict 2 March', () => {
  expect(predictFrom('2027-01-01', '2027-01-31')).toBe('2027-03-02');
});

test('one period predicts nothing', () => {
  expect(predictFrom('2027-01-01')).toBeNull();
});

test('the order in which periods were logged does not matter', () => {
  expect(predictFrom('2027-01-31', '2026-12-02', '2027-01-01')).toBe('2027-03-02');
});

test('a mean of 28.5 days rounds to 29', () => {
  expect(predictFrom('2026-03-01', '2026-03-29', '2026-04-27')).toBe('2026-05-26');
});

test('the sixth gap from the end counts, and the seventh does not', () => {
  const sixthGapIs34 = ['2020-01-01', '2025-11-28', '2026-01-01'];
  const every28 = ['2026-01-29', '2026-02-26', '2026-03-26', '2026-04-23', '2026-05-21'];

  expect(predictFrom(...sixthGapIs34, ...every28)).toBe('2026-06-19');
});

test('a break in logging is not a cycle', () => {
  const spring = ['2026-03-01', '2026-03-29', '2026-04-26'];

  expect(predictFrom(...spring, '2026-11-20', '2026-12-18')).toBe('2027-01-15');
});

test('with only a break to go by, a cycle is 28 days', () => {
  expect(predictFrom('2026-03-01', '2026-12-18')).toBe('2027-01-15');
});
