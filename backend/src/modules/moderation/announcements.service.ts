import { sanctionKindSchema } from '@tapri/contract';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Context } from '../../context';
import { minutesFromNow } from '../../db/columns';
import { sessions } from '../auth/auth.tables';
import { isSuspended } from '../auth/suspensions.service';
import { members } from '../conversations/conversations.tables';
import { messages } from '../messages/messages.tables';
import { posts } from '../posts/posts.tables';
import { comments } from '../posts/responses.tables';
import { profiles } from '../profiles/profiles.tables';
import { actions, type Action } from './actions.tables';
import { reports } from './moderation.tables';

// Anyone who has been away for longer asks for the notices on coming back.
const RECENTLY_SEEN_MINUTES = 5;

const TOLD_TO_THE_MEMBER: Action['kind'][] = [...sanctionKindSchema.options, 'birth-date', 'role'];

/**
 * Brings new actions to open sockets. The operator's commands run in a process that has none, so
 * the server also calls this every second.
 */
export async function announceActions(context: Context): Promise<void> {
  const db = context.database.asOwner;
  const fresh = await db.select().from(actions).where(not(actions.is_announced));

  // Each is marked afterwards, because telling twice does no harm and not telling does.
  for (const action of fresh) {
    await announce(context, action);

    const isUnchanged = sql`${actions.answer} is not distinct from ${action.answer}`;
    await db
      .update(actions)
      .set({ is_announced: true })
      .where(and(eq(actions.id, action.id), isUnchanged));
  }
  if (fresh.length > 0) await tellModerators(context);
}

export async function tellModerators({ database, realtime }: Context): Promise<void> {
  const moderators = await database.asOwner
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.role, 'moderator'));

  realtime.emit(idsOf(moderators), 'moderation.changed', {});
}

async function announce(context: Context, action: Action): Promise<void> {
  const { kind, profile_id, target_type, target_id } = action;

  if (profile_id && TOLD_TO_THE_MEMBER.includes(kind)) {
    context.realtime.emit([profile_id], 'standing.changed', {});
  }
  if (profile_id && (kind === 'suspend' || kind === 'ban'))
    await announceSuspension(context, profile_id);
  if (kind === 'notice') return announceNotice(context);
  if (!target_id) return;

  await tellReporters(context, target_id);
  if (kind === 'hide')
    await (target_type === 'message' ? announceMessage : announcePost)(context, target_id);
}

async function announceSuspension(context: Context, profile_id: string): Promise<void> {
  const { database, realtime } = context;
  const barred = await database.asOwner
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.account_id, profile_id), isSuspended(sessions.account_id)));

  for (const { id } of barred) realtime.disconnectSession(id);
  realtime.emit(await friendIdsOf(context, profile_id), 'friendship.changed', { profile_id });
}

async function announceNotice({ database, realtime }: Context): Promise<void> {
  const present = await database.asOwner
    .select({ id: profiles.id })
    .from(profiles)
    .where(gt(profiles.last_seen, minutesFromNow(-RECENTLY_SEEN_MINUTES)));

  realtime.emit(idsOf(present), 'bulletins.changed', {});
}

async function tellReporters({ database, realtime }: Context, targetId: string): Promise<void> {
  const reporters = await database.asOwner
    .selectDistinct({ id: reports.reporter_id })
    .from(reports)
    .where(eq(reports.target_id, targetId));

  realtime.emit(idsOf(reporters), 'standing.changed', {});
}

async function announceMessage({ database, realtime }: Context, id: string): Promise<void> {
  const { conversation_id, revision } = messages;
  const readers = await database.asOwner
    .select({ profile_id: members.profile_id, conversation_id, revision })
    .from(messages)
    .innerJoin(members, eq(members.conversation_id, conversation_id))
    .where(eq(messages.id, id));

  for (const { profile_id, ...chat } of readers)
    realtime.emit([profile_id], 'conversation.changed', chat);
}

/** Takes the id of a post, or of a comment on it. */
async function announcePost(context: Context, id: string): Promise<void> {
  const db = context.database.asOwner;
  const [comment] = await db.select().from(comments).where(eq(comments.id, id));
  const [post] = await db
    .select()
    .from(posts)
    .where(eq(posts.id, comment?.post_id ?? id));
  if (!post) return;

  const audience = [post.author_id, ...(await friendIdsOf(context, post.author_id))];
  context.realtime.emit(audience, 'post.changed', { id: post.id });
  context.realtime.emit(audience, 'activity.changed', {});
}

async function friendIdsOf({ database }: Context, memberId: string): Promise<string[]> {
  const { rows } = await database.asMember(memberId, db =>
    db.execute<{ id: string }>(sql`select friend_ids() as id`),
  );

  return idsOf(rows);
}

function idsOf(rows: { id: string | null }[]): string[] {
  return compact(rows.map(row => row.id));
}
