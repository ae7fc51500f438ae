import type { Post } from '@tapri/contract';
import { union, without } from 'es-toolkit';

import { isOfKind, type Entry, type EntryOf, type Kind } from '@shared/outbox/entry';

import {
  CANCELLATION,
  COMMENT,
  COMMENT_DELETION,
  LIKE,
  POST,
  POST_DELETION,
  POST_EDIT,
  VIEW,
  type CLOSE_FRIEND,
} from './kinds';

const KINDS: Kind[] = [
  POST,
  CANCELLATION,
  POST_EDIT,
  POST_DELETION,
  LIKE,
  VIEW,
  COMMENT,
  COMMENT_DELETION,
];

export function postEntriesIn(entries: Entry[]): Entry[] {
  return entries.filter(entry => KINDS.some(kind => isOfKind(kind, entry)));
}

/** The server may already have a post or a comment that still waits here, or is being cancelled. */
export function isStillInOutbox({ client_id }: { client_id: string }, entries: Entry[]): boolean {
  return entries.some(
    entry => client_id === (isOfKind(CANCELLATION, entry) ? entry.payload.client_id : entry.id),
  );
}

/** A post as it will be once the server has what waits. Null if it is not to be shown. */
export function afterWaiting(post: Post, entries: Entry[]): Post | null {
  if (isStillInOutbox(post, entries)) return null;

  return entries.reduce<Post | null>(
    (current, entry) => current && afterEntry(current, entry),
    post,
  );
}

export function afterEntry(post: Post, entry: Entry): Post | null {
  const isAbout = <Payload extends { postId: string }>(
    kind: Kind<Payload>,
    other: Entry,
  ): other is Entry<Payload> => isOfKind(kind, other) && other.payload.postId === post.id;

  if (isAbout(POST_EDIT, entry))
    return { ...post, text: entry.payload.text || null, edited_at: entry.writtenAt };

  if (isAbout(LIKE, entry)) {
    const { liked } = entry.payload;
    return { ...post, liked, like_count: post.like_count - Number(post.liked) + Number(liked) };
  }

  if (isAbout(VIEW, entry)) return { ...post, viewed: true };
  return isAbout(POST_DELETION, entry) ? null : post;
}

export function afterCloseFriend(
  ids: string[],
  { payload }: EntryOf<typeof CLOSE_FRIEND>,
): string[] {
  return payload.isClose ? union(ids, [payload.friendId]) : without(ids, payload.friendId);
}
