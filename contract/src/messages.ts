import * as z from 'zod';

import { CARD_RULES, cardSchema, searchTextOfCard, type Card } from './cards';
import { idSchema, textSchema, timeSchema } from './common';
import { emojiSchema } from './emoji';
import { refuseAs } from './errors';
import { attachmentSchema, type Attachment } from './media';
import { chatMentionSchema } from './mentions';
import { MAX_POLL_OPTIONS } from './polls';
import type { Share } from './splits';

export const MESSAGE_PAGE_SIZE = 50;
export const EDIT_WINDOW_MINUTES = 15;
export const DELETE_WINDOW_MINUTES = 24 * 60;
export const MAX_PINS = 3;

const MAX_BODY_LENGTH = 4096;

/** A conversation's change counter. Every change but a receipt raises it by exactly one. */
export const revisionSchema = z.int32().nonnegative();

export function fitsInMessage(body: string): boolean {
  return body.length <= MAX_BODY_LENGTH || Array.from(body).length <= MAX_BODY_LENGTH;
}

export const captionSchema = textSchema.refine(fitsInMessage, refuseAs('message_too_long'));
export const bodySchema = captionSchema.min(1, refuseAs('empty_message'));

export const newMessageSchema = z
  .object({
    conversation_id: idSchema,
    client_id: idSchema,
    body: captionSchema.nullish(),
    reply_to_id: idSchema.nullish(),
    attachment_id: idSchema.nullish(),
    post_id: idSchema.nullish(),
    card: cardSchema.nullish(),
  })
  .refine(({ body, attachment_id, post_id, card }) => body || attachment_id || post_id || card, {
    ...refuseAs('empty_message'),
    path: ['body'],
  });

export const messageIdSchema = z.object({ message_id: idSchema });
export const messageEditSchema = messageIdSchema.extend({ body: bodySchema });
export const messageDeletionSchema = messageIdSchema.extend({ scope: z.enum(['me', 'everyone']) });
export const messagePinSchema = messageIdSchema.extend({ pinned: z.boolean() });
export const messageMarkSchema = messageIdSchema.extend({ conversation_id: idSchema });
export const messageForwardSchema = messageIdSchema.extend({
  conversation_id: idSchema,
  client_id: idSchema,
  /** The words as the forwarder saw them, which the original's author may have edited since. */
  body: captionSchema.nullish(),
});

/** What one member has put on a message: a reaction, an answer, or that their share is paid. */
export const responseSchema = z.object({
  profile_id: idSchema,
  emoji: z.string().nullable(),
  paid: z.boolean(),
  /** Indexes of a poll's options or of a plan's answers, rising. Left out when there are none. */
  choices: z.array(z.int()).optional(),
});

/** What is left out stays as it was. A null `emoji` or empty `choices` take it back. */
export const responseChangeSchema = messageIdSchema.extend({
  emoji: emojiSchema.nullish(),
  paid: z.boolean().optional(),
  choices: z
    .array(z.int().nonnegative(refuseAs('invalid_choice')))
    .max(MAX_POLL_OPTIONS, refuseAs('invalid_choice'))
    .overwrite(choices => [...new Set(choices)].sort((one, other) => one - other))
    .optional(),
});

export const responseEventSchema = responseSchema.extend({
  conversation_id: idSchema,
  message_id: idSchema,
  /** The message's, by which a phone finds the page that holds it. */
  sent_at: timeSchema,
  revision: revisionSchema,
});

/** `cursor` pages back in time. `after` pages forward, from a message that was jumped to. */
export const historyQuerySchema = z.object({ cursor: timeSchema, after: timeSchema }).partial();

/** What the sender did to a chat. It shows as a line in the chat. */
const noticeSchema = z.object({
  kind: z.enum([
    'created',
    'renamed',
    'added',
    'removed',
    'promoted',
    'left',
    'described',
    'photo_changed',
    'joined',
    'asked',
    'succeeded',
    'pinned',
    'bill_cancelled',
    'payment_cancelled',
  ]),
  profile_id: idSchema.optional(),
  title: z.string().optional(),
  paise: z.int().optional(),
});

export const messageSchema = z.object({
  id: idSchema,
  conversation_id: idSchema,
  sender_id: idSchema,
  client_id: idSchema,
  body: z.string().nullable(),
  /** Only a reference. Each viewer looks the quoted message up under their own access. */
  reply_to_id: idSchema.nullable(),
  attachment_id: idSchema.nullable(),
  attachment: attachmentSchema.nullable(),
  /** A shared clip, or the Update that this answers. Also only a reference. */
  post_id: idSchema.nullable(),
  // Most messages have none of these, so each is left out rather than sent empty.
  card: cardSchema.optional(),
  mentions: z.array(chatMentionSchema).optional(),
  forwarded: z.literal(true).optional(),
  /** Its poll is closed, or its plan, bill or payment is cancelled. */
  closed: z.literal(true).optional(),
  responses: z.array(responseSchema).optional(),
  notice: noticeSchema.nullable(),
  edited_at: timeSchema.nullable(),
  deleted_for_all: z.boolean(),
  /** In a group, from someone whom the viewer has blocked. Its content is left out. */
  withheld: z.boolean(),
  /** Unique and rising within a conversation, so it is also the order and the paging cursor. */
  sent_at: timeSchema,
  revision: revisionSchema,
});

export const sentMessageSchema = z.object({
  id: idSchema,
  sent_at: timeSchema,
  /** As it is stored now. A repeat has none if the sender has since deleted it for themselves. */
  message: messageSchema.optional(),
});

export type SentMessage = z.infer<typeof sentMessageSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type MessageEdit = z.infer<typeof messageEditSchema>;
export type MessageMark = z.infer<typeof messageMarkSchema>;
export type MessageForward = z.infer<typeof messageForwardSchema>;
export type MessagePin = z.infer<typeof messagePinSchema>;
export type MessageResponse = z.infer<typeof responseSchema>;
export type ResponseChange = z.infer<typeof responseChangeSchema>;
export type ResponseEvent = z.infer<typeof responseEventSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type Notice = z.infer<typeof noticeSchema>;

export interface Message extends z.infer<typeof messageSchema> {
  /** Only on a phone: content of a kind that its build does not know. */
  unreadable?: unknown;
}

export interface SearchedContent {
  body?: string | null;
  card?: Card | null;
  attachment?: Pick<Attachment, 'name' | 'waveform'> | null;
}

/** A voice note's name is the recorder's, and means nothing to anyone. */
export function searchTextOf({ body, card, attachment }: SearchedContent): string {
  const fileName = attachment?.waveform ? null : attachment?.name;

  return [body, card && searchTextOfCard(card), fileName].join('\n');
}

export function isForwardable({ notice, card }: Message): boolean {
  return !notice && (!card || CARD_RULES[card.kind].isForwardable);
}

/** What is left of a deleted or withheld message. Its twin in SQL is `erase_message`. */
export function withoutContent(message: Message): Message {
  return {
    ...message,
    body: null,
    reply_to_id: null,
    attachment_id: null,
    attachment: null,
    post_id: null,
    card: undefined,
    mentions: undefined,
    forwarded: undefined,
    responses: undefined,
    edited_at: null,
    unreadable: undefined,
  };
}

/** The share that someone owes the payer of a bill. The payer's own share is owed to nobody. */
export function debtOf({ card, sender_id }: Message, profileId: string): Share | undefined {
  if (card?.kind !== 'split' || (card.paid_by ?? sender_id) === profileId) return undefined;

  return card.shares.find(share => share.profile_id === profileId);
}
