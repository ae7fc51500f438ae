import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type CatchUpRequest,
  type ChangesQuery,
  type ChatChange,
  type List,
  type Message,
} from '@tapri/contract';
import { and, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { difference, groupBy, keyBy, partition } from 'es-toolkit';

import type { Actor } from '../../actor';
import { HIGHEST_ID, LOWEST_ID } from '../../db/cursor';
import type { Prepared, Queries } from '../../db/database';
import { ME } from '../../db/policies';
import { pageOf } from '../../db/rows';
import { findConversationsById } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import { assertVisible, findMessages, findMessagesById } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { listReceipts } from '../receipts/receipts.service';
import { findGaps, type Gap, type Position } from './gaps.service';

// These keep one answer small enough for a slow network. The phone asks again while `has_more`.
const MAX_CHATS_PER_ANSWER = 20;
const MAX_ROWS_PER_ANSWER = 100;

/** What changed after the revisions that a phone holds, most recently active chats first. */
export async function catchUp(
  me: Actor,
  request: CatchUpRequest,
): Promise<Omit<CatchUp, 'epoch' | 'marks_cursor'>> {
  const { revisions: held, after = LOWEST_ID, until = HIGHEST_ID, marks_since } = request;
  const current = await me.prepared(positionsInRange).execute({ after, until });
  const currentIds = current.map(({ id }) => id);

  const changed = current.filter(({ id, revision }) => revision !== held[id]);
  const [bare, whole] = partition(changed, ({ id }) => Boolean(request.rows_only) && !(id in held));
  const has_more = bare.length > MAX_ROWS_PER_ANSWER || whole.length > MAX_CHATS_PER_ANSWER;
  const gaps = [
    ...bare.slice(0, MAX_ROWS_PER_ANSWER).map(rowOnly),
    ...(await findGaps(me, whole.slice(0, MAX_CHATS_PER_ANSWER), held)),
  ];

  const heldIds = currentIds.filter(id => id in held);

  return {
    changes: await describeChanges(me, gaps),
    removed_ids: difference(Object.keys(held), currentIds),
    receipts: marks_since && !has_more ? await listReceipts(me, heldIds, marks_since) : [],
    has_more,
    server_time: me.startedAt,
  };
}

function positionsInRange(db: Queries): Prepared<Position> {
  const { conversation_id, profile_id, restart_revision } = members;

  return db
    .select({ id: conversations.id, revision: conversations.revision, restart_revision })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .where(
      and(
        eq(profile_id, ME),
        gt(conversation_id, sql.placeholder('after')),
        lte(conversation_id, sql.placeholder('until')),
      ),
    )
    .orderBy(desc(conversations.active_at))
    .prepare('positions');
}

function rowOnly({ id }: Position): Gap {
  return { id, messageIds: [], hidden_ids: [], restart: false, has_gap: false, row_only: true };
}

/** What a phone that was far behind needs, to keep the history that it holds. */
export async function listChangedMessages(
  me: Actor,
  conversationId: string,
  { since, cursor }: ChangesQuery,
): Promise<List<Message>> {
  const hasChanged = and(
    eq(messages.conversation_id, conversationId),
    gt(messages.revision, since),
    lt(messages.sent_at, cursor),
  );
  const rows = await findMessages(me, hasChanged, MESSAGE_PAGE_SIZE + 1);

  if (rows.length === 0) await assertVisible(me, conversationId);
  return pageOf(rows, MESSAGE_PAGE_SIZE, last => last.sent_at);
}

async function describeChanges(me: Actor, gaps: Gap[]): Promise<ChatChange[]> {
  if (gaps.length === 0) return [];

  const chatIds = gaps.map(gap => gap.id);
  const messageIds = gaps.flatMap(gap => gap.messageIds);

  const chats = await findConversationsById(me, chatIds);
  const found = await findMessagesById(me, messageIds);
  const chatOf = keyBy(chats, chat => chat.id);
  const messagesOf = groupBy(found, message => message.conversation_id);

  return gaps.flatMap(({ id, hidden_ids, restart, has_gap, row_only }) => {
    const conversation = chatOf[id];

    return conversation
      ? { conversation, messages: messagesOf[id] ?? [], hidden_ids, restart, has_gap, row_only }
      : [];
  });
}
