import type { ContentType } from '@tapri/contract';
import { and, eq, isNull, not } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { isAnyOf } from '../../db/rows';
import { messages } from '../messages/messages.tables';
import { messageResponses } from '../messages/responses.tables';
import { posts } from '../posts/posts.tables';
import { comments } from '../posts/responses.tables';
import { profiles } from '../profiles/profiles.tables';
import { raiseRevision } from '../revisions/revisions.service';
import { logAction, type Official } from './actions.service';
import { actions, type Action } from './actions.tables';

export interface Hiding {
  id?: string;
  target_type: ContentType;
  target_id: string;
  reason: string;
}

type Hidden = Partial<Pick<Action, 'profile_id' | 'excerpt' | 'replaced' | 'attachment_id'>>;

const HIDERS: Record<ContentType, (db: Queries, id: string) => Promise<Hidden[]>> = {
  post: (db, id) =>
    db
      .update(posts)
      .set({ hidden: true })
      .where(and(eq(posts.id, id), not(posts.hidden)))
      .returning({ profile_id: posts.author_id, excerpt: posts.text }),
  comment: (db, id) =>
    db
      .update(comments)
      .set({ hidden: true })
      .where(and(eq(comments.id, id), not(comments.hidden)))
      .returning({ profile_id: comments.author_id, excerpt: comments.body }),
  message: hideMessage,
};

/** Undefined when there is nothing to hide: it has been deleted, or is hidden already. */
export async function hideContent(official: Official, hiding: Hiding): Promise<Action | undefined> {
  const { target_type, target_id } = hiding;
  const [hidden] = await HIDERS[target_type](official.db, target_id);
  if (!hidden) return undefined;

  const action = await logAction(official, { ...hiding, ...hidden, kind: 'hide' });
  await official.record('content-hidden', action.id, target_type, target_id);
  return action;
}

/** For an action that has been undone. What another action hides too stays hidden. */
export async function showAgain(
  db: Queries,
  { target_type, target_id, replaced }: Action,
): Promise<void> {
  if (!target_id) return;
  if (target_type === 'message') return restoreMessage(db, replaced ?? {});

  const stillHides = and(eq(actions.kind, 'hide'), isNull(actions.undone_at));
  if (await db.$count(actions, and(eq(actions.target_id, target_id), stillHides))) return;

  const table = target_type === 'post' ? posts : comments;
  await db.update(table).set({ hidden: false }).where(eq(table.id, target_id));
}

/** A message is erased as if its sender had deleted it, so the action has to keep a copy. */
async function hideMessage(db: Queries, id: string): Promise<Hidden[]> {
  const isShown = and(eq(messages.id, id), not(messages.deleted_for_all));
  const [found] = await db.select().from(messages).where(isShown);
  if (!found) return [];

  // It is read again under the conversation's lock, which its sender needs in order to change it.
  const { revision } = await raiseRevision({ db }, found.conversation_id);
  const [message] = await db.select().from(messages).where(isShown);
  if (!message) return [];

  const responses = await db
    .select()
    .from(messageResponses)
    .where(eq(messageResponses.message_id, id));
  await db.update(messages).set({ deleted_for_all: true, revision }).where(isShown);

  const { sender_id, body, attachment_id } = message;
  return [
    { profile_id: sender_id, excerpt: body, attachment_id, replaced: { message, responses } },
  ];
}

async function restoreMessage(
  db: Queries,
  { message, responses = [] }: NonNullable<Action['replaced']>,
): Promise<void> {
  if (!message || (await db.$count(messages, eq(messages.id, message.id))) === 0) return;

  const { id, conversation_id, ...content } = message;
  const { revision } = await raiseRevision({ db }, conversation_id);
  await db
    .update(messages)
    .set({ ...content, revision })
    .where(eq(messages.id, id));

  const responderIds = responses.map(response => response.profile_id);
  const remaining = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(isAnyOf(profiles.id, responderIds), not(profiles.is_deleted)));
  const kept = responses.filter(({ profile_id }) => remaining.some(row => row.id === profile_id));
  if (kept.length > 0) await db.insert(messageResponses).values(kept);
}
