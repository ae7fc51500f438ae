import { union, without } from 'es-toolkit';

import type { Actor } from '../../actor';
import { activities } from './activity.tables';

type Deed = Omit<typeof activities.$inferInsert, 'actor_id'>;

interface Addressed {
  mentionedIds: string[];
  /** The authors of the post and of the comment that it replies to. */
  answeredIds: string[];
}

export function recordLike(me: Actor, post_id: string, authorId: string): Promise<void> {
  return record(me, { kind: 'like', post_id, recipient_id: authorId });
}

/** Each person hears of a comment once: as a mention if it has one of them. */
export async function recordComment(
  me: Actor,
  { id: comment_id, post_id }: { id: string; post_id: string },
  { mentionedIds, answeredIds }: Addressed,
): Promise<void> {
  const recipientIds = without(union(mentionedIds, answeredIds), me.id);

  for (const recipient_id of recipientIds) {
    const kind = mentionedIds.includes(recipient_id) ? 'mention' : 'comment';
    await record(me, { kind, post_id, comment_id, recipient_id });
  }

  me.emit(recipientIds, 'activity.changed', {});
}

/** Tells the one who asked that the member has accepted. */
export function recordAcceptance(
  me: Actor,
  friendship: { id: string; requester_id: string },
): Promise<void> {
  return record(me, {
    kind: 'friend',
    friendship_id: friendship.id,
    recipient_id: friendship.requester_id,
  });
}

async function record(me: Actor, deed: Deed): Promise<void> {
  await me.db
    .insert(activities)
    .values({ ...deed, actor_id: me.id })
    .onConflictDoNothing();
}
