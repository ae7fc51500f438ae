import { clientIdSchema, newPostSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind, type EntryOf } from '@shared/outbox/entry';

const onPost = z.object({ postId: z.string() });

const laneOf = ({ postId }: { postId: string }): string => postId;

export const POST = defineKind({
  name: 'post',
  nature: 'post',
  schema: newPostSchema.pick({ kind: true, audience: true, canvas: true }).extend({
    text: z.string(),
    /** Its words were changed while it waited, so the server may have the first ones. */
    isEdited: z.boolean().optional(),
  }),
  laneOf: () => 'posts',
});

/** It has a lane of its own, so that it overtakes a slow post. */
export const CANCELLATION = defineKind({
  name: 'cancellation',
  nature: 'change',
  schema: clientIdSchema,
  laneOf: () => 'cancellations',
});

export const POST_EDIT = defineKind({
  name: 'post-edit',
  nature: 'change',
  schema: onPost.extend({ text: z.string() }),
  laneOf,
});

export const POST_DELETION = defineKind({
  name: 'post-deletion',
  nature: 'change',
  schema: onPost,
  laneOf,
});

export const LIKE = defineKind({
  name: 'like',
  nature: 'change',
  schema: onPost.extend({ liked: z.boolean() }),
  laneOf,
  subjectOf: laneOf,
});

export const VIEW = defineKind({
  name: 'view',
  nature: 'mark',
  schema: onPost,
  laneOf: () => 'views',
  subjectOf: laneOf,
});

export const COMMENT = defineKind({
  name: 'comment',
  nature: 'comment',
  schema: onPost.extend({ body: z.string(), replyToId: z.string().optional() }),
  laneOf,
});

export const COMMENT_DELETION = defineKind({
  name: 'comment-deletion',
  nature: 'change',
  schema: onPost.extend({ commentId: z.string() }),
  laneOf,
});

/** It shares the posts' lane, so that a post never overtakes a change to who may see it. */
export const CLOSE_FRIEND = defineKind({
  name: 'close-friend',
  nature: 'change',
  schema: z.object({ friendId: z.string(), isClose: z.boolean() }),
  laneOf: () => 'posts',
  subjectOf: ({ friendId }) => friendId,
});

export type WaitingPost = EntryOf<typeof POST>;
