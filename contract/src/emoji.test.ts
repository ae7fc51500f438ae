import { emojiSchema } from './emoji';

test.each(['🪔', '👍🏽', '🇮🇳', '❤️', '👩🏽‍❤️‍💋‍👨🏿'])('%s is one emoji', text => {
  expect(emojiSchema.safeParse(text).success).toBe(true);
});

test.each(['', 'a', '1', '👍👍', '👍 ', 'ok👍'])('%j is not', text => {
  expect(emojiSchema.safeParse(text).success).toBe(false);
});
