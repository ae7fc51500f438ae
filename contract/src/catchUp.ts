import * as z from 'zod';

import { conversationSchema, receiptSchema } from './chats';
import { idSchema, timeSchema } from './common';
import { messageSchema, revisionSchema } from './messages';

const REVISIONS_PER_REQUEST = 500;

export const catchUpRequestSchema = z.object({
  /** The revision that the phone holds of each conversation, by the conversation's id. */
  revisions: z.record(idSchema, revisionSchema),
  /** Only the chats whose ids sort after `after`, up to and including `until`. */
  after: idSchema.optional(),
  until: idSchema.optional(),
  /** An earlier answer's `marks_cursor`. */
  marks_since: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
  /** A chat that the phone does not hold comes without its messages. */
  rows_only: z.boolean().optional(),
});

export const chatChangeSchema = z.object({
  conversation: conversationSchema,
  messages: z.array(messageSchema),
  /** Messages that the member has deleted for themselves. */
  hidden_ids: z.array(idSchema),
  /** Too much changed: `messages` is the newest page, and replaces what the phone holds. */
  restart: z.boolean(),
  /** With `restart`: what the phone holds is only behind, so it may keep that and ask what changed. */
  has_gap: z.boolean(),
  /** Its messages were not asked for. */
  row_only: z.literal(true).optional(),
});

export const catchUpSchema = z.object({
  changes: z.array(chatChangeSchema),
  removed_ids: z.array(idSchema),
  /** The marks that have moved since `marks_since`. They come with the last answer. */
  receipts: z.array(receiptSchema),
  marks_cursor: z.string(),
  has_more: z.boolean(),
  server_time: timeSchema,
  /** Changes when the database is restored. Revisions of two epochs cannot be compared. */
  epoch: z.string(),
});

/** The messages from before `cursor` that changed after the revision `since`. */
export const changesQuerySchema = z.object({
  since: z.coerce.number().pipe(revisionSchema),
  cursor: timeSchema,
});

export type CatchUpRequest = z.infer<typeof catchUpRequestSchema>;
export type Revisions = CatchUpRequest['revisions'];
export type ChatChange = z.infer<typeof chatChangeSchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type CatchUp = z.infer<typeof catchUpSchema>;

/** The next range of ids to ask about, with the revisions held in it. The last has no end. */
export function rangeAfter(after: string | undefined, held: Revisions): CatchUpRequest {
  const later = Object.entries(held)
    .filter(([id]) => id > (after ?? ''))
    .sort(([one], [other]) => (one < other ? -1 : 1));
  const inRange = later.slice(0, REVISIONS_PER_REQUEST);
  const until = later.length > inRange.length ? inRange.at(-1)?.[0] : undefined;

  return { revisions: Object.fromEntries(inRange), after, until };
}
