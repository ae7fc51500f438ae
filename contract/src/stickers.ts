import * as z from 'zod';

import { emojiSchema } from './emoji';

/** One of the app's own, named by its emoji, or else the picture that its message holds. */
export const stickerSchema = z.object({
  kind: z.literal('sticker'),
  emoji: emojiSchema.optional(),
});

export type Sticker = z.infer<typeof stickerSchema>;
