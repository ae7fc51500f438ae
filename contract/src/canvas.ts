import * as z from 'zod';

import { growingEnum, textSchema } from './common';

export const MAX_CANVAS_PIECES = 10;
export const MAX_PIECE_LENGTH = 200;
/** The height of a piece's letters, as a share of the canvas's width. */
export const PIECE_SIZES = { least: 0.04, most: 0.4 };

export const BACKDROPS = ['dusk', 'rose', 'lamp', 'money', 'day', 'night'] as const;
export const PIECE_LOOKS = ['plain', 'dark', 'light', 'amber', 'pink'] as const;

const shareSchema = z.number().min(0).max(1);

/** Some words or an emoji. `x` and `y` place its centre, as shares of the canvas's sides. */
const pieceSchema = z.object({
  text: textSchema.min(1).max(MAX_PIECE_LENGTH),
  x: shareSchema,
  y: shareSchema,
  size: z.number().min(PIECE_SIZES.least).max(PIECE_SIZES.most),
  look: growingEnum(PIECE_LOOKS.slice(1), 'plain'),
});

/** What is laid out on an Update, over its file or its backdrop, in a frame of 9 by 16. */
export const canvasSchema = z.object({
  backdrop: growingEnum(BACKDROPS.slice(1), 'dusk'),
  pieces: z.array(pieceSchema).min(1).max(MAX_CANVAS_PIECES),
});

export type Piece = z.infer<typeof pieceSchema>;
export type Canvas = z.infer<typeof canvasSchema>;

/** These become the post's text, which a report, a preview and an older app show. */
export function wordsOnCanvas({ pieces }: Canvas): string {
  return pieces.map(piece => piece.text).join('\n');
}
