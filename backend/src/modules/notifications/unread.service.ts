import {
  nameMentions,
  PUSHED_MESSAGES,
  withNames,
  type Card,
  type ChatMention,
  type PushOf,
  type UnreadMessage,
} from '@tapri/contract';
import { and, desc, eq, gt, notExists, or, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Prepared, Queries } from '../../db/database';
import { ME } from '../../db/policies';
import { isAnyOf } from '../../db/rows';
import { conversations, members } from '../conversations/conversations.tables';
import { chatPreferences } from '../conversations/preferences.tables';
import { attachments } from '../media/media.tables';
import { mentionsMember } from '../messages/mentions.service';
import { messages } from '../messages/messages.tables';
import { isUnread } from '../messages/unread.service';
import { profiles } from '../profiles/profiles.tables';
import { prefers } from './preferences.service';

type ChatPush = PushOf<'chat'>;
type Chat = Pick<ChatPush, 'conversation_id' | 'has_news'>;

type Names = Map<string, string>;

interface StoredMessage extends UnreadMessage {
  mentions: ChatMention[] | null;
}

/** A chat with nothing unread has one row, without a message. */
interface UnreadRow extends Pick<ChatPush, 'conversation_id' | 'title'> {
  message: StoredMessage | null;
}

const PREVIEW_LENGTH = 200;
const CHATS_CAUGHT_UP = 40;

const { conversation_id } = members;

/** What a chat's notification should show now. With nothing unread, the phone removes it. */
export async function chatPush(me: Actor, chat: Chat): Promise<ChatPush> {
  const rows = await me.prepared(unreadInChat).execute({ chat: chat.conversation_id });

  return toPush(chat, rows, await namesMentionedIn(me, rows));
}

export async function chatPushesSince(me: Actor, since: string): Promise<ChatPush[]> {
  const rows = await me.prepared(unreadInActiveChats).execute({ since });
  const names = await namesMentionedIn(me, rows);

  return Object.entries(groupBy(rows, row => row.conversation_id)).map(([id, itsRows]) =>
    toPush({ conversation_id: id, has_news: true }, itsRows, names),
  );
}

function toPush(chat: Chat, rows: UnreadRow[], names: Names): ChatPush {
  const unread = rows.flatMap(({ message }) => (message ? toLine(message, names) : []));

  return { kind: 'chat', ...chat, title: rows[0]?.title ?? null, unread };
}

function toLine({ mentions, preview, ...line }: StoredMessage, names: Names): UnreadMessage {
  const people = nameMentions(mentions ?? [], id => names.get(id));

  return { ...line, preview: preview && withNames(preview, people) };
}

async function namesMentionedIn(me: Actor, rows: UnreadRow[]): Promise<Names> {
  const ids = rows.flatMap(row => row.message?.mentions ?? []).map(mention => mention.profile_id);
  if (ids.length === 0) return new Map();

  const people = await me.db
    .select({ id: profiles.id, name: profiles.display_name })
    .from(profiles)
    .where(isAnyOf(profiles.id, ids));

  return new Map(people.map(({ id, name }) => [id, name]));
}

function unreadInChat(db: Queries): Prepared<UnreadRow> {
  return unreadIn(db, 'unread_in_chat', eq(conversation_id, sql.placeholder('chat')));
}

function unreadInActiveChats(db: Queries): Prepared<UnreadRow> {
  const active = db
    .select({ conversation_id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .where(and(eq(members.profile_id, ME), gt(conversations.active_at, sql.placeholder('since'))))
    .orderBy(desc(conversations.active_at))
    .limit(CHATS_CAUGHT_UP);

  return unreadIn(db, 'unread_in_active_chats', sql`${conversation_id} = any(array${active})`);
}

function unreadIn(db: Queries, name: string, whichChats: SQL): Prepared<UnreadRow> {
  const mute = db
    .select({ muted: chatPreferences.muted })
    .from(chatPreferences)
    .where(and(eq(chatPreferences.conversation_id, conversation_id), chatPreferences.muted));
  const preview = sql`left(coalesce(${messages.body}, ''), ${PREVIEW_LENGTH})`;
  const fileKind = sql`case
    when ${messages.post_id} is not null then 'post'
    when ${messages.attachment_id} is not null then (
      select case when ${attachments.waveform} is null then ${attachments.kind}::text else 'voice' end
      from ${attachments} where ${attachments.id} = ${messages.attachment_id}) end`;

  const unread = db
    .select({
      id: messages.id,
      sender_name: profiles.display_name,
      sent_at: messages.sent_at,
      mentions: messages.mentions,
      preview: ifPreviewsAreOn<string>(preview).as('preview'),
      card_kind: ifPreviewsAreOn<Card['kind']>(sql`${messages.card} ->> 'kind'`).as('card_kind'),
      file_kind: ifPreviewsAreOn<string>(fileKind).as('file_kind'),
    })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.sender_id))
    .where(and(isUnread, prefers('messages'), or(notExists(mute), mentionsMember(ME))))
    .orderBy(desc(messages.sent_at))
    .limit(PUSHED_MESSAGES)
    .as('unread');
  const { id, sender_name, sent_at, mentions, card_kind, file_kind } = unread;

  return db
    .select({
      conversation_id,
      title: conversations.title,
      message: {
        id,
        sender_name,
        sent_at,
        mentions,
        card_kind,
        file_kind,
        preview: unread.preview,
      },
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .leftJoinLateral(unread, sql`true`)
    .where(and(eq(members.profile_id, ME), whichChats))
    .orderBy(sent_at)
    .prepare(name);
}

function ifPreviewsAreOn<Value>(value: SQL): SQL<Value | null> {
  return sql`case when ${prefers('show_previews')} then ${value} end`;
}
