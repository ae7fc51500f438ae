import * as z from 'zod';

import { callSchema } from './calls';
import { idSchema, timeSchema } from './common';

/** The Socket.IO namespace on which a phone listens for its pushes. */
export const PUSH_CHANNEL = '/push';

export const deviceTokenSchema = z.object({
  token: z.string().regex(/^[\w-]{32,200}$/),
  platform: z
    .string()
    .regex(/^\w{1,20}$/)
    .toLowerCase(),
});

export const pushWishSchema = z.object({
  /** An app that is behind gets no presence or typing. */
  in_front: z.boolean(),
  /** Asks for the pushes that were missed after this time. */
  since: timeSchema.optional(),
});

/** Time for the member to close the app before a test notification is sent. */
export const TEST_PUSH_SECONDS = 10;
/** How many of a chat's unread messages its notification shows. */
export const PUSHED_MESSAGES = 6;

export const testPushSchema = z.object({ delay_s: z.int().min(0).max(TEST_PUSH_SECONDS) });

export const notificationPreferencesSchema = z.object({
  messages: z.boolean(),
  calls: z.boolean(),
  show_previews: z.boolean(),
  activity: z.boolean(),
});

const unreadMessageSchema = z.object({
  id: idSchema,
  sender_name: z.string(),
  sent_at: timeSchema,
  /** Null when previews are off, and empty for a card or a file without a caption. */
  preview: z.string().nullable(),
  card_kind: z.string().nullish(),
  /** An attachment's kind, `voice` for a voice note, or `post` for a shared one. */
  file_kind: z.string().nullish(),
});

/** All that a push can carry. */
export const pushSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('chat'),
    conversation_id: idSchema,
    title: z.string().nullable(),
    /** False after an edit or a deletion, which only correct what is showing. */
    has_news: z.boolean(),
    /** The chat's last few unread messages as they are now, oldest first. */
    unread: z.array(unreadMessageSchema),
  }),
  z.object({ kind: z.literal('chat_read'), conversation_id: idSchema, last_read_at: timeSchema }),
  z.object({ kind: z.literal('ring'), call: callSchema, time_left_ms: z.int().positive() }),
  z.object({ kind: z.literal('ring_over'), call_id: idSchema }),
  z.object({ kind: z.literal('missed_call'), call: callSchema }),
  z.object({ kind: z.literal('calls_seen') }),
  z.object({ kind: z.literal('test') }),
  z.object({
    kind: z.literal('friend_request'),
    profile_id: idSchema,
    name: z.string(),
    created_at: timeSchema,
  }),
  z.object({ kind: z.literal('friend_request_over'), profile_id: idSchema }),
  z.object({
    kind: z.literal('activity'),
    /** The unseen activity of each kind: who was the latest and when, and how many others. */
    groups: z.array(
      z.object({ kind: z.string(), name: z.string(), created_at: timeSchema, others: z.int() }),
    ),
  }),
]);

export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
export type PushWish = z.infer<typeof pushWishSchema>;
export type UnreadMessage = z.infer<typeof unreadMessageSchema>;
export type PushPayload = z.infer<typeof pushSchema>;
export type PushOf<Kind extends PushPayload['kind']> = Extract<PushPayload, { kind: Kind }>;
