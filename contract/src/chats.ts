import * as z from 'zod';

import { idSchema, textSchema, timeSchema } from './common';
import { refuseAs } from './errors';
import { publicProfileSchema } from './profiles';

export const MESSAGE_PAGE_SIZE = 50;

const MAX_BODY_LENGTH = 4096;

/** A conversation's change counter. Every change to the conversation raises it by exactly one. */
const revisionSchema = z.int().nonnegative();

export function fitsInMessage(body: string): boolean {
  return body.length <= MAX_BODY_LENGTH || Array.from(body).length <= MAX_BODY_LENGTH;
}

export const bodySchema = textSchema
  .min(1, refuseAs('empty_message'))
  .refine(fitsInMessage, refuseAs('message_too_long'));

export const newMessageSchema = z.object({
  conversation_id: idSchema,
  client_id: idSchema,
  body: bodySchema,
});

export const messageSchema = z.object({
  id: idSchema,
  conversation_id: idSchema,
  sender_id: idSchema,
  client_id: idSchema,
  body: z.string().nullable(),
  /** Unique and rising within a conversation, so it is also the order and the paging cursor. */
  sent_at: timeSchema,
  revision: revisionSchema,
});

export const newConversationSchema = z.object({
  kind: z.literal('direct'),
  member_ids: z.tuple([idSchema]),
});

const marksSchema = z.object({
  profile_id: idSchema,
  last_delivered_at: timeSchema.nullable(),
  last_read_at: timeSchema.nullable(),
});

const memberSchema = marksSchema.extend({
  role: z.enum(['admin', 'member']),
  joined_at: timeSchema,
  profile: publicProfileSchema,
});

export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  created_by: idSchema,
  created_at: timeSchema,
  active_at: timeSchema,
  revision: revisionSchema,
  members: z.array(memberSchema),
  last_message: messageSchema.nullable(),
  unread_count: z.int(),
});

export const conversationRevisionSchema = z.object({
  conversation_id: idSchema,
  revision: revisionSchema,
});

export const messageMarkSchema = z.object({ conversation_id: idSchema, message_id: idSchema });

export const receiptSchema = z.object({
  ...conversationRevisionSchema.shape,
  ...marksSchema.shape,
  /** Only on the copy that goes to the reader's own devices. */
  unread_count: z.int().optional(),
});

export const catchUpRequestSchema = z.object({
  /** The revision that the phone holds of each conversation, by the conversation's id. */
  revisions: z.record(idSchema, revisionSchema),
});

const chatChangeSchema = z.object({
  conversation: conversationSchema,
  messages: z.array(messageSchema),
  /** Too much changed: `messages` is the newest page, and replaces what the phone holds. */
  restart: z.boolean(),
});

export const catchUpSchema = z.object({
  changes: z.array(chatChangeSchema),
  removed_ids: z.array(idSchema),
  has_more: z.boolean(),
  server_time: timeSchema,
});

export type NewMessage = z.infer<typeof newMessageSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationRevision = z.infer<typeof conversationRevisionSchema>;
export type MessageMark = z.infer<typeof messageMarkSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Revisions = z.infer<typeof catchUpRequestSchema>['revisions'];
export type ChatChange = z.infer<typeof chatChangeSchema>;
export type CatchUp = z.infer<typeof catchUpSchema>;
