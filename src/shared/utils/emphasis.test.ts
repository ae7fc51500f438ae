import { runsOf, withoutEmphasis } from './emphasis';

test.each([
  ['*final*', ['bold']],
  ['_final_', ['italic']],
  ['~final~', ['struck']],
  ['*~final~*', ['bold', 'struck']],
])('%s is %j', (text, emphases) => {
  expect(runsOf(text)).toEqual([{ text: 'final', emphases }]);
});

test.each([
  '2*3*4',
  '5 * 3 * 2',
  'unit_3_notes.pdf',
  '@_kabir_',
  'https://example.in/_a_',
  '~5 km, or ~6',
  '*two\nlines*',
  '****',
])('%j stays as it was typed', text => {
  expect(runsOf(text)).toEqual([{ text, emphases: [] }]);
});

test('a summary keeps the words and drops the marks', () => {
  expect(withoutEmphasis('यह *पक्का* है, _really_!')).toBe('यह पक्का है, really!');
});
