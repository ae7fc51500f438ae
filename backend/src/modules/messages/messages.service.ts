import {
  MESSAGE_PAGE_SIZE,
  withoutContent,
  type HistoryQuery,
  type List,
  type Message,
  type MessageResponse,
} from '@tapri/contract';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Prepared, Queries, Query } from '../../db/database';
import { firstOrNotFound, pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { blocks } from '../blocks/blocks.tables';
import { conversations } from '../conversations/conversations.tables';
import { findAttachments } from '../media/media.service';
import { lockConversation } from '../revisions/revisions.service';
import { hiddenMessages, messages } from './messages.tables';
import { messageResponses } from './responses.tables';

type ResponseRow = Omit<MessageResponse, 'choices'> & { choices: number[] | null };

export type MessageRow = Omit<typeof messages.$inferSelect, 'words' | 'long_words'> & {
  withheld: boolean;
  responses: ResponseRow[] | null;
};

const NEWEST_FIRST = desc(messages.sent_at);

const messageFields = omit(getTableColumns(messages), ['words', 'long_words']);

// The access rules limit both sub-selects to the acting member's own rows.
export const isNotHidden = sql`not exists (select from ${hiddenMessages} where ${eq(hiddenMessages.message_id, messages.id)})`;
export const isWithheld = isBlockedInGroup(messages.sender_id);

function isBlockedInGroup(person: Column): SQL<boolean> {
  return sql`(
    ${person} in (select ${blocks.blocked_id} from ${blocks})
    and (select kind = 'group' from ${conversations} where ${eq(conversations.id, messages.conversation_id)}))`;
}

/** A column for a query over `messages`. A block withholds a reaction, but not a vote or a payment. */
function shownResponses(db: Queries): SQL<ResponseRow[] | null> {
  const { message_id, profile_id, emoji, paid, choices } = messageResponses;
  const shownEmoji = sql`case when not ${isBlockedInGroup(profile_id)} then ${emoji} end`;
  const responses = db
    .select({ profile_id, emoji: shownEmoji.as('emoji'), paid, choices })
    .from(messageResponses)
    .where(eq(message_id, messages.id));

  return sql`(
    select json_agg(response order by profile_id) from ${responses} response
    where emoji is not null or paid or choices is not null)`;
}

export function toResponse({ choices, ...response }: ResponseRow): MessageResponse {
  return choices ? { ...response, choices } : response;
}

export function withhold(message: Message): Message {
  // A title is the blocked person's own words. Who joined or left is not.
  const notice = message.notice?.title ? null : message.notice;

  return { ...withoutContent(message), notice, withheld: true };
}

export function assertHasContent({ deleted_for_all, withheld }: Message): void {
  if (deleted_for_all) throw new Refusal('message_deleted');
  if (withheld) throw new Refusal('member_unavailable');
}

export function messagesWhere(
  db: Queries,
  filter: SQL | undefined,
  limit: number | Placeholder,
  order = NEWEST_FIRST,
): Query<MessageRow> {
  return db
    .select({ ...messageFields, withheld: isWithheld, responses: shownResponses(db) })
    .from(messages)
    .where(and(filter, isNotHidden))
    .orderBy(order)
    .limit(limit);
}

function withIds(db: Queries): Prepared<MessageRow> {
  const hasId = sql`${messages.id} = any(${sql.placeholder('ids')})`;

  return messagesWhere(db, hasId, sql.placeholder('count')).prepare('messages_by_id');
}

const isInSpan = and(
  eq(messages.conversation_id, sql.placeholder('chat')),
  gt(messages.sent_at, sql.placeholder('after')),
  lt(messages.sent_at, sql.placeholder('before')),
);

function newestInSpan(db: Queries): Prepared<MessageRow> {
  return messagesWhere(db, isInSpan, MESSAGE_PAGE_SIZE + 1).prepare('newest_messages');
}

function oldestInSpan(db: Queries): Prepared<MessageRow> {
  return messagesWhere(db, isInSpan, MESSAGE_PAGE_SIZE + 1, asc(messages.sent_at)).prepare(
    'oldest_messages',
  );
}

export async function toMessages(me: Actor, rows: MessageRow[]): Promise<Message[]> {
  const files = await findAttachments(
    me,
    rows.flatMap(row => row.attachment_id ?? []),
  );

  return rows.map(row => {
    const message: Message = {
      attachment: files.get(row.attachment_id) ?? null,
      ...row,
      card: row.card ?? undefined,
      mentions: row.mentions ?? undefined,
      forwarded: row.forwarded || undefined,
      closed: row.closed || undefined,
      responses: row.responses?.map(toResponse),
    };

    return row.withheld ? withhold(message) : message;
  });
}

/** Messages as this member sees them, newest first unless told otherwise. */
export async function findMessages(
  me: Actor,
  filter: SQL | undefined,
  limit: number,
  order?: SQL,
): Promise<Message[]> {
  return toMessages(me, await messagesWhere(me.db, filter, limit, order));
}

export async function findMessagesById(me: Actor, ids: string[]): Promise<Message[]> {
  return toMessages(me, await me.prepared(withIds).execute({ ids, count: ids.length }));
}

export function getMessage(me: Actor, id: string): Promise<Message> {
  return findMessagesById(me, [id]).then(firstOrNotFound);
}

/** The id of the message that the member sent under a client id, if they did. */
export async function findSentId(me: Actor, clientId: string): Promise<string | undefined> {
  const [sent] = await me.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.sender_id, me.id), eq(messages.client_id, clientId)));

  return sent?.id;
}

export async function conversationIdOf(me: Actor, messageId: string): Promise<string> {
  const { conversation_id } = await me.db
    .select({ conversation_id: messages.conversation_id })
    .from(messages)
    .where(eq(messages.id, messageId))
    .then(firstOrNotFound);

  return conversation_id;
}

/** Takes the lock of the message's conversation, and returns the message as it then is. */
export async function lockMessage(me: Actor, id: string): Promise<Message> {
  await lockConversation(me, await conversationIdOf(me, id));

  return getMessage(me, id);
}

/** A page runs away from its starting point: newest first going back, oldest first going on. */
export async function pageOfHistory(
  me: Actor,
  conversationId: string,
  { cursor, after }: HistoryQuery,
): Promise<List<Message>> {
  const span = { chat: conversationId, after: after ?? '-infinity', before: cursor ?? 'infinity' };
  const query = me.prepared(after ? oldestInSpan : newestInSpan);
  const rows = await toMessages(me, await query.execute(span));

  if (rows.length === 0) await assertVisible(me, conversationId);
  return pageOf(rows, MESSAGE_PAGE_SIZE, last => last.sent_at);
}

export async function assertVisible(me: Actor, conversationId: string): Promise<void> {
  const found = await me.db.$count(conversations, eq(conversations.id, conversationId));

  if (found === 0) throw new Refusal('not_found');
}
