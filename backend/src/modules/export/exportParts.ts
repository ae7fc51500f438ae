import { eq, inArray, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { activities } from '../activity/activity.tables';
import { accounts, sessions } from '../auth/auth.tables';
import { balances } from '../bills/bills.tables';
import { listBlockedMembers } from '../blocks/blocks.service';
import { groupBlocks } from '../blocks/groupBlocks.tables';
import { callParticipants, calls } from '../calls/calls.tables';
import { listCloseFriends } from '../close-friends/close-friends.service';
import { conversations, members } from '../conversations/conversations.tables';
import { chatPreferences } from '../conversations/preferences.tables';
import { listFriendships } from '../friends/friends.service';
import { joinRequests } from '../groups/links.tables';
import { cycleLogs, vitalEntries } from '../health/health.tables';
import { listSymptomDays } from '../health/symptoms.service';
import { messages } from '../messages/messages.tables';
import { messageResponses } from '../messages/responses.tables';
import { reports } from '../moderation/moderation.tables';
import { listSanctions } from '../moderation/standing.service';
import { readPreferences } from '../notifications/preferences.service';
import { posts } from '../posts/posts.tables';
import { comments, reactions, updateViews } from '../posts/responses.tables';
import { getOwnProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { fareReports } from '../rides/rides.tables';
import { stars } from '../stars/stars.tables';
import { answerOf, ownRows, toJson, type Reader } from './readers';

/** The JSON files of an export, by name. */
export const EXPORT_PARTS: Record<string, Reader> = {
  'profile.json': answerOf(getOwnProfile),
  'notification-settings.json': answerOf(readPreferences),
  'friends.json': answerOf(listFriendships),
  'close-friends.json': answerOf(listCloseFriends),
  'activity.json': answerOf(me => me.db.select().from(activities).orderBy(activities.created_at)),
  'blocked.json': answerOf(listBlockedMembers),
  'blocked-groups.json': answerOf(me => me.db.select().from(groupBlocks)),
  'chats.json': answerOf(listChats),
  'chat-preferences.json': answerOf(me => me.db.select().from(chatPreferences)),
  'balances.json': answerOf(me =>
    me.db.select().from(balances).where(eq(balances.profile_id, me.id)),
  ),
  'calls.json': answerOf(listCalls),
  'fare-reports.json': answerOf(me => me.db.select().from(fareReports)),
  'vitals.json': answerOf(me => me.db.select().from(vitalEntries).orderBy(vitalEntries.day)),
  'symptoms.json': answerOf(listSymptomDays),
  'cycles.json': answerOf(me => me.db.select().from(cycleLogs).orderBy(cycleLogs.start_date)),

  'account.json': ownRows({
    owner: accounts.id,
    order: [accounts.created_at, accounts.id],
    columns: [
      accounts.identifier,
      accounts.created_at,
      accounts.terms_version,
      accounts.terms_accepted_at,
    ],
  }),
  'devices.json': ownRows({
    owner: sessions.account_id,
    order: [sessions.created_at, sessions.id],
    columns: [sessions.created_at, sessions.device_name],
  }),
  'messages.json': ownRows({
    owner: messages.sender_id,
    order: [messages.sent_at, messages.id],
    columns: [
      messages.sent_at,
      messages.body,
      messages.id,
      messages.conversation_id,
      messages.reply_to_id,
      messages.attachment_id,
      messages.post_id,
      messages.card,
      messages.mentions,
      messages.forwarded,
      messages.notice,
      messages.edited_at,
      messages.deleted_for_all,
    ],
  }),
  'message-responses.json': ownRows({
    owner: messageResponses.profile_id,
    order: [messageResponses.responded_at, messageResponses.message_id],
    columns: [
      messageResponses.message_id,
      messageResponses.emoji,
      messageResponses.paid,
      messageResponses.choices,
      messageResponses.responded_at,
    ],
  }),
  'join-requests.json': ownRows({
    owner: joinRequests.profile_id,
    order: [joinRequests.created_at, joinRequests.conversation_id],
    columns: [joinRequests.conversation_id, joinRequests.created_at],
  }),
  'stars.json': ownRows({
    owner: stars.profile_id,
    order: [stars.created_at, stars.message_id],
    columns: [stars.message_id, stars.created_at],
  }),
  'posts.json': ownRows({
    owner: posts.author_id,
    order: [posts.created_at, posts.id],
    columns: [
      posts.id,
      posts.kind,
      posts.text,
      posts.audience,
      posts.canvas,
      posts.media_urls,
      posts.hidden,
      posts.created_at,
    ],
  }),
  'comments.json': ownRows({
    owner: comments.author_id,
    order: [comments.created_at, comments.id],
    columns: [
      comments.id,
      comments.post_id,
      comments.reply_to_id,
      comments.body,
      comments.created_at,
    ],
  }),
  'likes.json': ownRows({
    owner: reactions.profile_id,
    order: [reactions.created_at, reactions.post_id],
    columns: [reactions.post_id, reactions.created_at],
  }),
  'updates-viewed.json': ownRows({
    owner: updateViews.viewer_id,
    order: [updateViews.viewed_at, updateViews.post_id],
    columns: [updateViews.post_id, updateViews.viewed_at],
  }),
  'decisions.json': async function* ({ database, session }) {
    yield toJson(await listSanctions(database.asOwner, session.account_id));
  },
  'reports.json': ownRows({
    owner: reports.reporter_id,
    order: [reports.created_at, reports.id],
    columns: [
      reports.target_type,
      reports.target_id,
      reports.reason,
      reports.status,
      reports.created_at,
    ],
  }),
};

function listChats(me: Actor): Promise<unknown> {
  const myChats = me.db
    .select({ id: members.conversation_id })
    .from(members)
    .where(eq(members.profile_id, me.id));

  return me.db
    .select({
      id: conversations.id,
      kind: conversations.kind,
      title: conversations.title,
      description: conversations.description,
      members: sql`array_agg(${profiles.display_name} order by ${profiles.display_name})`,
    })
    .from(conversations)
    .innerJoin(members, eq(members.conversation_id, conversations.id))
    .innerJoin(profiles, eq(profiles.id, members.profile_id))
    .where(inArray(conversations.id, myChats))
    .groupBy(conversations.id)
    .orderBy(conversations.created_at);
}

function listCalls(me: Actor): Promise<unknown> {
  return me.db
    .select({
      conversation_id: calls.conversation_id,
      media: calls.media,
      started_by: calls.started_by,
      started_at: calls.started_at,
      state: callParticipants.state,
      duration_s: callParticipants.duration_s,
    })
    .from(callParticipants)
    .innerJoin(calls, eq(calls.id, callParticipants.call_id))
    .where(eq(callParticipants.profile_id, me.id))
    .orderBy(callParticipants.started_at);
}
