import * as z from 'zod';

import { canvasSchema } from './canvas';
import { growingEnum, idSchema, textSchema, timeSchema } from './common';
import { refuseAs, type ErrorCode } from './errors';
import { attachmentSchema } from './media';
import { mentionSchema } from './mentions';
import { publicProfileSchema } from './profiles';

export const MAX_MOMENT_PHOTOS = 10;
export const AUDIENCES = ['friends', 'close_friends'] as const;
export const MAX_VIDEO_SECONDS = { update: 30, clip: 60 };

const MAX_TEXT_LENGTH = 2200;
// An encoder finishes the frame that it is on, so a "30-second" recording runs a little over.
const GRACE_SECONDS = 0.5;

const postKindSchema = z.enum(['moment', 'update', 'clip']);

const writingSchema = textSchema.refine(
  text => Array.from(text).length <= MAX_TEXT_LENGTH,
  refuseAs('text_too_long'),
);

export const newPostSchema = z.object({
  kind: postKindSchema,
  text: writingSchema.nullish(),
  media_ids: z.array(idSchema).max(MAX_MOMENT_PHOTOS, refuseAs('too_many_photos')).default([]),
  /** All friends, unless it says otherwise. */
  audience: z.enum(AUDIENCES).optional(),
  /** Only for an Update, in place of `text`. With one, the file is optional. */
  canvas: canvasSchema.optional(),
  /** A repeat with the same id gets the first post back, and makes no second one. */
  client_id: idSchema.optional(),
});

export const postTextSchema = z.object({ text: writingSchema });
export const feedQuerySchema = z.object({ kind: postKindSchema, author_id: idSchema.optional() });
export const postEventSchema = z.object({ id: idSchema, kind: postKindSchema });

export const postSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  author_id: idSchema,
  author: publicProfileSchema,
  kind: postKindSchema,
  text: z.string().nullable(),
  audience: growingEnum(['close_friends'], 'friends'),
  canvas: canvasSchema.nullish(),
  media_urls: z.array(z.string()),
  media: z.array(attachmentSchema),
  hidden: z.boolean(),
  created_at: timeSchema,
  edited_at: timeSchema.nullable(),
  expires_at: timeSchema.nullable(),
  like_count: z.int(),
  comment_count: z.int(),
  /** Null for everyone but the author. */
  view_count: z.int().nullable(),
  liked: z.boolean(),
  viewed: z.boolean(),
});

/** Someone who liked or viewed a post, and when. */
export const postVisitorSchema = publicProfileSchema.extend({ at: timeSchema });

export const newCommentSchema = z.object({
  body: writingSchema.min(1, refuseAs('empty_message')),
  /** Another comment on the same post. If it has gone, this one stands alone. */
  reply_to_id: idSchema.optional(),
  /** A repeat with the same id gets the first comment back, and makes no second one. */
  client_id: idSchema.optional(),
});

export const commentSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  post_id: idSchema,
  author_id: idSchema,
  author: publicProfileSchema,
  body: z.string(),
  mentions: z.array(mentionSchema).default([]),
  /** The comment that it answers, while the reader may see that one. */
  reply_to: z.object({ id: idSchema, author_name: z.string() }).nullish(),
  created_at: timeSchema,
});

export type PostKind = z.infer<typeof postKindSchema>;
export type Audience = (typeof AUDIENCES)[number];
export type NewPost = z.infer<typeof newPostSchema>;
export type PostText = z.infer<typeof postTextSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type Post = z.infer<typeof postSchema>;
export type PostVisitor = z.infer<typeof postVisitorSchema>;
export type NewComment = z.infer<typeof newCommentSchema>;
export type Comment = z.infer<typeof commentSchema>;

/** Why a file cannot be in a post of this kind, or null if it can. */
export function whyUnfitFor(
  postKind: PostKind,
  file: { kind: string | undefined; duration_s?: number | null },
): ErrorCode | null {
  if (postKind === 'moment') return file.kind === 'image' ? null : 'not_a_photo';

  if (file.kind === 'video') {
    const fits = (file.duration_s ?? 0) <= MAX_VIDEO_SECONDS[postKind] + GRACE_SECONDS;
    return fits ? null : `${postKind}_too_long`;
  }

  if (postKind === 'clip') return 'not_a_video';
  return file.kind === 'image' ? null : 'not_a_photo_or_video';
}
