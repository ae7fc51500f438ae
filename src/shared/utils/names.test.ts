import { initialsOf } from './names';

test.each([
  ['Meera Iyer', 'MI'],
  ['रोहन', 'रो'],
  ['🌴 Goa plan 2027', 'GP'],
  ['🌴', '🌴'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
