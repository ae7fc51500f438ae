import { initialsOf } from './names';

test.each([
  ['Meera Iyer', 'MI'],
  ['रोहन', 'रो'],
  ['बिलाल ख़ान', 'बि'],
  ['Goa प्लान', 'G'],
  ['🌴 Goa plan 2027', 'GP'],
  ['🌴', '🌴'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
