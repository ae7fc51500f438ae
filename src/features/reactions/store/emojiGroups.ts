import EVERY_EMOJI from 'unicode-emoji-json/data-ordered-emoji.json';

// The package also lists them by group, in a file that is 18 times the size.
const FIRST_OF = {
  smileys: '😀',
  people: '👋',
  nature: '🐵',
  food: '🍇',
  places: '🌍',
  activities: '🎃',
  objects: '👓',
  symbols: '🏧',
  flags: '🏁',
};

export type EmojiGroup = keyof typeof FIRST_OF;

export const EMOJI_GROUPS = Object.keys(FIRST_OF) as EmojiGroup[];

export function emojiIn(group: EmojiGroup): string[] {
  const starts = Object.values(FIRST_OF).map(first => EVERY_EMOJI.indexOf(first));
  const place = EMOJI_GROUPS.indexOf(group);

  return EVERY_EMOJI.slice(starts[place], starts[place + 1]);
}
