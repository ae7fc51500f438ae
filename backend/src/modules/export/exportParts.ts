import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { Actor } from '../../actor';
import { accounts, sessions } from '../auth/auth.tables';
import { listBlockedMembers } from '../blocks/blocks.service';
import { callParticipants, calls } from '../calls/calls.tables';
import { conversations, members } from '../conversations/conversations.tables';
import { listFriendships } from '../friends/friends.service';
import { cycleLogs, vitalEntries } from '../health/health.tables';
import { messages } from '../messages/messages.tables';
import { reports } from '../moderation/moderation.tables';
import { readPreferences } from '../notifications/preferences.service';
import { posts } from '../posts/posts.tables';
import { comments, reactions, updateViews } from '../posts/responses.tables';
import { getOwnProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { stars } from '../stars/stars.tables';
import { answerOf, ownRows, type Reader } from './readers';

/** The JSON files of an export, by name. */
export const EXPORT_PARTS: Record<string, Reader> = {
  'profile.json': answerOf(getOwnProfile),
  'notification-settings.json': answerOf(readPreferences),
  'friends.json': answerOf(listFriendships),
  'blocked.json': answerOf(listBlockedMembers),
  'chats.json': answerOf(listChats),
  'calls.json': answerOf(listCalls),
  'vitals.json': answerOf(me => me.db.select().from(vitalEntries).orderBy(vitalEntries.day)),
  'cycles.json': answerOf(me => me.db.select().from(cycleLogs).orderBy(cycleLogs.start_date)),

  'account.json': ownRows({
    owner: accounts.id,
    order: [accounts.created_at, accounts.id],
    fields: pick(accounts, ['identifier', 'created_at']),
  }),
  'devices.json': ownRows({
    owner: sessions.account_id,
    order: [sessions.created_at, sessions.id],
    fields: pick(sessions, ['created_at', 'device_name']),
  }),
  'messages.json': ownRows({
    owner: messages.sender_id,
    order: [messages.sent_at, messages.id],
    fields: omit(getTableColumns(messages), ['sender_id', 'client_id', 'revision']),
  }),
  'stars.json': ownRows({
    owner: stars.profile_id,
    order: [stars.created_at, stars.message_id],
    fields: pick(stars, ['message_id', 'created_at']),
  }),
  'posts.json': ownRows({
    owner: posts.author_id,
    order: [posts.created_at, posts.id],
    fields: omit(getTableColumns(posts), ['author_id', 'client_id']),
  }),
  'comments.json': ownRows({
    owner: comments.author_id,
    order: [comments.created_at, comments.id],
    fields: pick(comments, ['post_id', 'body', 'created_at']),
  }),
  'likes.json': ownRows({
    owner: reactions.profile_id,
    order: [reactions.created_at, reactions.post_id],
    fields: pick(reactions, ['post_id', 'created_at']),
  }),
  'updates-viewed.json': ownRows({
    owner: updateViews.viewer_id,
    order: [updateViews.viewed_at, updateViews.post_id],
    fields: pick(updateViews, ['post_id', 'viewed_at']),
  }),
  'reports.json': ownRows({
    owner: reports.reporter_id,
    order: [reports.created_at, reports.id],
    fields: pick(reports, ['target_type', 'target_id', 'reason', 'status', 'created_at']),
  }),
};

function listChats(me: Actor): Promise<unknown> {
  const myChats = me.db
    .select({ id: members.conversation_id })
    .from(members)
    .where(eq(members.profile_id, me.id));

  return me.db
    .select({
      ...pick(conversations, ['id', 'kind', 'title']),
      members: sql`array_agg(${profiles.display_name} order by ${profiles.display_name})`,
    })
    .from(conversations)
    .innerJoin(members, eq(members.conversation_id, conversations.id))
    .innerJoin(profiles, eq(profiles.id, members.profile_id))
    .where(sql`${conversations.id} in ${myChats}`)
    .groupBy(conversations.id)
    .orderBy(conversations.created_at);
}

function listCalls(me: Actor): Promise<unknown> {
  return me.db
    .select({
      ...pick(calls, ['conversation_id', 'media', 'started_by', 'started_at']),
      ...pick(callParticipants, ['state', 'duration_s']),
    })
    .from(callParticipants)
    .innerJoin(calls, eq(calls.id, callParticipants.call_id))
    .where(eq(callParticipants.profile_id, me.id))
    .orderBy(callParticipants.started_at);
}
