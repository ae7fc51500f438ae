import emojiRegex from 'emoji-regex';
import * as z from 'zod';

import { refuseAs } from './errors';

const EMOJI = emojiRegex();
// In UTF-16 units. A couple with two skin tones is the longest.
const LONGEST_EMOJI = 15;

/** Whether a text is nothing but emoji, and no more than `most` of them. */
export function isOnlyEmoji(text: string, most: number): boolean {
  if (text.length > most * LONGEST_EMOJI) return false;

  const found = text.match(EMOJI);
  return found !== null && found.length <= most && found.join('') === text;
}

export const emojiSchema = z
  .string()
  .refine(text => isOnlyEmoji(text, 1), refuseAs('not_an_emoji'));
