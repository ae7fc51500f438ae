import * as z from 'zod';

import { growingEnum, idSchema, textSchema, timeSchema } from './common';
import { refuseAs } from './errors';
import { messageSchema, revisionSchema } from './messages';
import { nameSchema, publicProfileSchema } from './profiles';

export const MAX_GROUP_MEMBERS = 32;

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
  /** Chosen by the phone, so that a repeat gets the first group and makes no second one. */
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
  preferences: chatPreferencesSchema,
});

export const messageSearchSchema = z.object({ q: textSchema.max(100) });

export const SHELVES = ['pictures', 'documents'] as const;
export const sharedFilesQuerySchema = z.object({
  shelf: z.enum(SHELVES),
  cursor: timeSchema.optional(),
});

export const conversationRevisionSchema = z.object({
  conversation_id: idSchema,
  revision: revisionSchema,
});

export const receiptSchema = z.object({
  ...conversationRevisionSchema.shape,
  ...marksSchema.shape,
});

export const catchUpRequestSchema = z.object({
  /** The revision that the phone holds of each conversation, by the conversation's id. */
  revisions: z.record(idSchema, revisionSchema),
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
});

export const catchUpSchema = z.object({
  changes: z.array(chatChangeSchema),
  removed_ids: z.array(idSchema),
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

export type NewConversation = z.infer<typeof newConversationSchema>;
export type NewGroup = z.infer<typeof newGroupSchema>;
export type GroupChanges = z.infer<typeof groupChangesSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ChatPreferences = z.infer<typeof chatPreferencesSchema>;
export type ChatArrangement = z.infer<typeof chatArrangementSchema>;
export type Shelf = (typeof SHELVES)[number];
export type SharedFilesQuery = z.infer<typeof sharedFilesQuerySchema>;
export type ConversationRevision = z.infer<typeof conversationRevisionSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Revisions = z.infer<typeof catchUpRequestSchema>['revisions'];
export type ChatChange = z.infer<typeof chatChangeSchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type CatchUp = z.infer<typeof catchUpSchema>;
