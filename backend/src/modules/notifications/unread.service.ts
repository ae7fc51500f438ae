import type { Card, NotificationPreferences, PushPayload } from '@tapri/contract';
import { and, desc, eq, gt, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { conversations, members } from '../conversations/conversations.tables';
import { isMuted } from '../conversations/preferences.service';
import { isUnread } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { profiles } from '../profiles/profiles.tables';

const MESSAGES_SHOWN = 6;
const PREVIEW_LENGTH = 200;
const CHATS_CAUGHT_UP = 40;

/** What a chat's notification should show now. With nothing unread, the phone removes it. */
export async function chatPush(
  me: Actor,
  { conversation_id, has_news }: { conversation_id: string; has_news: boolean },
  preferences: NotificationPreferences,
): Promise<PushPayload> {
  const isWanted = preferences.messages && !(await isMuted(me, conversation_id));
  const rows = isWanted ? await findUnread(me, conversation_id) : [];

  return {
    kind: 'chat',
    conversation_id,
    has_news,
    title: rows[0]?.title ?? null,
    unread: rows.map(({ sender_name, sent_at, preview, card_kind }) => ({
      sender_name,
      sent_at,
      ...(preferences.show_previews ? { preview, card_kind } : { preview: null }),
    })),
  };
}

export async function chatsActiveSince(me: Actor, since: string): Promise<string[]> {
  const chats = await me.db
    .select({ id: conversations.id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(and(eq(members.profile_id, me.id), gt(conversations.active_at, since)))
    .orderBy(desc(conversations.active_at))
    .limit(CHATS_CAUGHT_UP);

  return chats.map(chat => chat.id);
}

interface Unread {
  title: string | null;
  sender_name: string;
  sent_at: string;
  preview: string;
  card_kind: Card['kind'] | null;
}

function findUnread(me: Actor, conversationId: string): Promise<Unread[]> {
  const unread = me.db
    .select({
      sender_id: messages.sender_id,
      sent_at: messages.sent_at,
      body: messages.body,
      card: messages.card,
    })
    .from(messages)
    .where(isUnread(me))
    .orderBy(desc(messages.sent_at))
    .limit(MESSAGES_SHOWN)
    .as('unread');

  return me.db
    .select({
      title: conversations.title,
      sender_name: profiles.display_name,
      sent_at: unread.sent_at,
      preview: sql<string>`left(coalesce(${unread.body}, ''), ${PREVIEW_LENGTH})`,
      card_kind: sql<Unread['card_kind']>`${unread.card} ->> 'kind'`,
    })
    .from(members)
    .crossJoinLateral(unread)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .innerJoin(profiles, eq(profiles.id, unread.sender_id))
    .where(and(eq(members.conversation_id, conversationId), eq(members.profile_id, me.id)))
    .orderBy(unread.sent_at);
}
