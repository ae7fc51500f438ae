import * as z from 'zod';

import { idSchema, timeSchema } from './common';
import { commentSchema, postSchema } from './posts';
import { publicProfileSchema } from './profiles';

export const ACTIVITY_KINDS = ['mention', 'comment', 'like', 'friend'] as const;

/** Something that another member did. A reply to the member's comment is a `comment`. */
export const activitySchema = z.object({
  id: idSchema,
  kind: z.enum(ACTIVITY_KINDS),
  profile: publicProfileSchema,
  post_id: idSchema.nullable(),
  /** With its first file only. */
  post: postSchema.pick({ kind: true, author_id: true, media: true }).nullable(),
  comment: commentSchema.pick({ body: true, mentions: true }).nullable(),
  is_seen: z.boolean(),
  created_at: timeSchema,
});

export const unseenActivitySchema = z.object({ count: z.int() });
export const activityMarkSchema = z.object({ until: timeSchema });

export type Activity = z.infer<typeof activitySchema>;
export type ActivityKind = Activity['kind'];
