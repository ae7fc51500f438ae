import { matcherFor, searchWordsOf, withPlainDigits } from './words';

const SAME_WORDS = [
  ['1250', '₹1,250'],
  ['dont', "don't"],
  ['wifi', 'Wi-Fi'],
  ['9876543210', '98765-43210'],
  ['9876543210', '98765 43210'],
  ['हूं', 'हूँ'],
  ['हिंदी', 'हिन्दी'],
  ['२५०', '250'],
  ['cafe', 'Café'],
];

test.each(SAME_WORDS)('"%s" and "%s" find each other', (one, other) => {
  expect([matcherFor(one)(other), matcherFor(other)(one)]).toEqual([true, true]);
});

test.each([
  ['fi', 'wi-fi'],
  ['wi-fi', 'wi fi'],
  ['9876543210', '+91-98765-43210'],
  ['तुम', 'तुम्हारा'],
])('"%s" finds "%s"', (typed, text) => {
  expect(matcherFor(typed)(text)).toBe(true);
});

test.each(['ifi', 'wifi bill', '-', ''])('"%s" does not find "wi-fi"', typed => {
  expect(matcherFor(typed)('wi-fi')).toBe(false);
});

test('a long run of marks is cut short', () => {
  expect(searchWordsOf(`क${'\u0951\u0952'.repeat(2000)}`)).toHaveLength(10);
});

test('the digits of Indian scripts become plain ones', () => {
  expect(withPlainDigits('९ ৮ ੭ ૬ ୫ ௪ ౩ ೨ ൧ ۰')).toBe('9 8 7 6 5 4 3 2 1 0');
});
