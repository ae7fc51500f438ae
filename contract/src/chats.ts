import * as z from 'zod';

import { growingEnum, idSchema, textSchema, timeSchema } from './common';
import { refuseAs } from './errors';
import { messageSchema, revisionSchema } from './messages';
import { nameSchema, publicProfileSchema } from './profiles';

export const MAX_GROUP_MEMBERS = 32;
/** Counting stops here, and the count reads "999+". */
export const MAX_UNREAD_COUNT = 1000;

const MAX_DESCRIPTION_LENGTH = 500;

export const groupTitleSchema = z.object({ title: nameSchema });
export const groupWordsSchema = groupTitleSchema.extend({
  description: textSchema.max(MAX_DESCRIPTION_LENGTH, refuseAs('description_too_long')),
});
/** What is left out stays. A blank description or a null `avatar_id` removes it. */
export const groupChangesSchema = groupWordsSchema
  .extend({ avatar_id: idSchema.nullable() })
  .partial();
export const groupMemberSchema = z.object({ id: idSchema, profile_id: idSchema });

const newGroupSchema = groupTitleSchema.extend({
  kind: z.literal('group'),
  /** Chosen by the phone, so that a repeat amends the first group and makes no second one. */
  id: idSchema.optional(),
  member_ids: z.array(idSchema).max(MAX_GROUP_MEMBERS - 1, refuseAs('group_full')),
});

export const newConversationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('direct'), member_ids: z.tuple([idSchema]) }),
  newGroupSchema,
]);

const marksSchema = z.object({
  profile_id: idSchema,
  last_delivered_at: timeSchema.nullable(),
  last_read_at: timeSchema.nullable(),
});

const memberSchema = marksSchema.extend({
  role: growingEnum(['admin'], 'member'),
  joined_at: timeSchema,
  profile: publicProfileSchema,
});

/** The member's own, and seen by nobody else. */
const chatPreferencesSchema = z.object({
  pinned: z.boolean(),
  muted: z.boolean(),
  archived: z.boolean(),
});

export const chatArrangementSchema = z.object({
  conversation_id: idSchema,
  preference: chatPreferencesSchema.keyof(),
  value: z.boolean(),
});

export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  description: z.string().optional(),
  avatar_url: z.string().optional(),
  created_by: idSchema,
  created_at: timeSchema,
  active_at: timeSchema,
  revision: revisionSchema,
  members: z.array(memberSchema),
  last_message: messageSchema.nullable(),
  unread_count: z.int(),
  // Most chats have neither of these, so each is left out rather than sent empty.
  /** The unread messages that mention the member, oldest first. */
  unread_mentions: z.array(messageSchema.pick({ id: true, sent_at: true })).optional(),
  /** The pinned messages that the member may see, the latest pin first. */
  pinned_ids: z.array(idSchema).optional(),
  preferences: chatPreferencesSchema,
});

export const messageSearchSchema = z.object({
  q: textSchema.max(100),
  conversation_id: idSchema.optional(),
});

export const SHELVES = ['pictures', 'documents'] as const;
export const sharedFilesQuerySchema = z.object({
  shelf: z.enum(SHELVES),
  cursor: timeSchema.optional(),
});

export const conversationRevisionSchema = z.object({
  conversation_id: idSchema,
  revision: revisionSchema,
});

/** Its `revision` is the chat's when the mark moved. A mark does not raise it. */
export const receiptSchema = z.object({
  ...conversationRevisionSchema.shape,
  ...marksSchema.shape,
  /** In a catch-up, what the member's own mark leaves unread of the messages sent `until` then. */
  unread: z.object({ count: z.int(), until: timeSchema }).optional(),
});

export type NewConversation = z.infer<typeof newConversationSchema>;
export type NewGroup = z.infer<typeof newGroupSchema>;
export type GroupChanges = z.infer<typeof groupChangesSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ChatPreferences = z.infer<typeof chatPreferencesSchema>;
export type ChatArrangement = z.infer<typeof chatArrangementSchema>;
export type MessageSearch = z.infer<typeof messageSearchSchema>;
export type Shelf = (typeof SHELVES)[number];
export type SharedFilesQuery = z.infer<typeof sharedFilesQuerySchema>;
export type ConversationRevision = z.infer<typeof conversationRevisionSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
