import type { Card, PushOf } from '@tapri/contract';
import { and, desc, eq, gt, notExists, sql, type SQL } from 'drizzle-orm';
import { compact, uniqBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import { conversations, members } from '../conversations/conversations.tables';
import { chatPreferences } from '../conversations/preferences.tables';
import { isUnread } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { profiles } from '../profiles/profiles.tables';
import { prefers } from './preferences.service';

type ChatPush = PushOf<'chat'>;

const MESSAGES_SHOWN = 6;
const PREVIEW_LENGTH = 200;
const CHATS_CAUGHT_UP = 40;

const { conversation_id } = members;

/** What a chat's notification should show now. With nothing unread, the phone removes it. */
export async function chatPush(
  me: Actor,
  chat: Pick<ChatPush, 'conversation_id' | 'has_news'>,
): Promise<ChatPush> {
  const [found] = await findUnread(me, eq(conversation_id, chat.conversation_id));

  return { kind: 'chat', ...chat, title: found?.title ?? null, unread: found?.unread ?? [] };
}

export async function chatPushesSince(me: Actor, since: string): Promise<ChatPush[]> {
  const active = me.db
    .select({ conversation_id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .where(and(eq(members.profile_id, me.id), gt(conversations.active_at, since)))
    .orderBy(desc(conversations.active_at))
    .limit(CHATS_CAUGHT_UP);
  const chats = await findUnread(me, sql`${conversation_id} = any(array${active})`);

  return chats.map(chat => ({ kind: 'chat', ...chat, has_news: true }));
}

/** One query, however many chats there are. */
async function findUnread(
  me: Actor,
  whichChats: SQL,
): Promise<Pick<ChatPush, 'conversation_id' | 'title' | 'unread'>[]> {
  const mute = me.db
    .select({ muted: chatPreferences.muted })
    .from(chatPreferences)
    .where(and(eq(chatPreferences.conversation_id, conversation_id), chatPreferences.muted));
  const preview = sql`left(coalesce(${messages.body}, ''), ${PREVIEW_LENGTH})`;

  const unread = me.db
    .select({
      sender_name: profiles.display_name,
      sent_at: messages.sent_at,
      preview: ifPreviewsAreOn<string>(preview).as('preview'),
      card_kind: ifPreviewsAreOn<Card['kind']>(sql`${messages.card} ->> 'kind'`).as('card_kind'),
    })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.sender_id))
    .where(and(isUnread(me), prefers('messages'), notExists(mute)))
    .orderBy(desc(messages.sent_at))
    .limit(MESSAGES_SHOWN)
    .as('unread');
  const { sender_name, sent_at, card_kind } = unread;

  const rows = await me.db
    .select({
      id: conversation_id,
      title: conversations.title,
      message: { sender_name, sent_at, card_kind, preview: unread.preview },
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .leftJoinLateral(unread, sql`true`)
    .where(and(eq(members.profile_id, me.id), whichChats))
    .orderBy(sent_at);

  return uniqBy(rows, row => row.id).map(({ id, title }) => ({
    conversation_id: id,
    title,
    unread: compact(rows.filter(row => row.id === id).map(row => row.message)),
  }));
}

function ifPreviewsAreOn<Value>(value: SQL): SQL<Value | null> {
  return sql`case when ${prefers('show_previews')} then ${value} end`;
}
