import { handleSchema, isOldEnough, nameSchema } from './profiles';

describe('age', () => {
  const halfPastMidnightInIndia = new Date('2027-01-06T19:00:00Z');

  test('someone who turns 13 today in India may join', () => {
    expect(isOldEnough('2014-01-07', halfPastMidnightInIndia)).toBe(true);
  });

  test('someone who turns 13 tomorrow may not', () => {
    expect(isOldEnough('2014-01-08', halfPastMidnightInIndia)).toBe(false);
  });
});

describe('a display name', () => {
  test.each(['रो', '👩‍👩‍👧‍👦', 'a'])('holds 40 of %s and no more', character => {
    expect(nameSchema.safeParse(character.repeat(40)).success).toBe(true);
    expect(nameSchema.safeParse(character.repeat(41)).success).toBe(false);
  });

  test.each(['', '   ', '\u200b\u3164', '\u2800'])('cannot be the invisible %j', name => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });

  test('loses a mark that would reverse the words after it', () => {
    expect(nameSchema.parse('Asha \u202e')).toBe('Asha');
  });
});

test.each(['ab', 'a'.repeat(21), 'has space', 'आशा', 'a-b', '...'])(
  '%s is not a handle',
  handle => {
    expect(handleSchema.safeParse(handle).success).toBe(false);
  },
);
