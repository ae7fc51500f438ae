import { handlesIn, splitAtMentions, withoutMentionsOf, type Mention } from '@tapri/contract';
import { eq } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Queries } from '../../db/database';
import { isAnyOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { profiles } from '../profiles/profiles.tables';
import { commentMentions, comments } from './responses.tables';

const MAX_MENTIONS = 20;

const { comment_id, profile_id, handle } = commentMentions;

/** Stores whom a new comment's handles name today, and returns their ids. */
export async function recordMentions(
  me: Actor,
  comment: { id: string; body: string },
): Promise<string[]> {
  const owners = await me.db
    .select({ profile_id: profiles.id, handle: profiles.handle })
    .from(profiles)
    .where(isAnyOf(profiles.handle, handlesIn(comment.body)));
  const parts = splitAtMentions(comment.body, owners);
  const mentioned = owners.filter(owner => parts.includes(owner));

  if (mentioned.length === 0) return [];
  if (mentioned.length > MAX_MENTIONS) throw new Refusal('too_many_mentions');

  await me.db
    .insert(commentMentions)
    .values(mentioned.map(person => ({ ...person, comment_id: comment.id })));
  return mentioned.map(person => person.profile_id);
}

/** By comment, with each person's name as it is now. */
export async function readMentions(
  me: Actor,
  commentIds: string[],
): Promise<Record<string, Mention[]>> {
  const rows = await me.db
    .select({ comment_id, mention: { handle, profile_id, display_name: profiles.display_name } })
    .from(commentMentions)
    .innerJoin(profiles, eq(profiles.id, profile_id))
    .where(isAnyOf(comment_id, commentIds));

  return mapValues(
    groupBy(rows, row => row.comment_id),
    itsRows => itsRows.map(row => row.mention),
  );
}

/** A deleted member's handle does not stay in other people's comments. */
export async function eraseCommentMentions(db: Queries, memberId: string): Promise<void> {
  const mentioning = await db
    .select({ id: comments.id, body: comments.body, mention: { handle } })
    .from(commentMentions)
    .innerJoin(comments, eq(comments.id, comment_id))
    .where(eq(profile_id, memberId));

  for (const { id, body, mention } of mentioning) {
    await db
      .update(comments)
      .set({ body: withoutMentionsOf(body, [mention]) })
      .where(eq(comments.id, id));
  }
  await db.delete(commentMentions).where(eq(profile_id, memberId));
}
