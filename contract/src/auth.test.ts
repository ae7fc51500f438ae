import { identifierSchema } from './auth';

test.each(['९८७६५४३२११', '৯৮৭৬৫৪৩২১১', '\u202a+91 98765\u200e 43211\u202c', '(+91) 98765-43211'])(
  '%j is the number that it shows',
  typed => {
    expect(identifierSchema.parse(typed)).toBe('+919876543211');
  },
);

test.each(['020 2550 1000', '080 2222 3333', '1800 425 3800', '9876543212a'])(
  '%s is not a mobile number',
  typed => {
    expect(identifierSchema.safeParse(typed).error.issues[0].message).toBe('invalid_phone');
  },
);

test('a pasted email address loses its unseen marks', () => {
  expect(identifierSchema.parse('\u200basha@example.com\ufeff')).toBe('asha@example.com');
});
