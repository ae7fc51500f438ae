import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type ChangesQuery,
  type ChatChange,
  type List,
  type Message,
  type Revisions,
} from '@tapri/contract';
import { and, desc, eq, gt, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { difference, groupBy, keyBy } from 'es-toolkit';

import type { Actor } from '../../actor';
import { readClock } from '../../db/clock';
import { isAnyOf, pageOf } from '../../db/rows';
import { findConversations } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import {
  assertVisible,
  findMessages,
  findMessagesById,
  isNotHidden,
} from '../messages/messages.service';
import { hiddenMessages, messages } from '../messages/messages.tables';

// Keeps one answer small enough for a slow network. The phone asks again while `has_more`.
const MAX_CHATS_PER_ANSWER = 20;

interface Position {
  id: string;
  revision: number;
  restart_revision: number;
}

/** What a phone's copy of one chat lacks. */
interface Gap extends Pick<ChatChange, 'hidden_ids' | 'restart' | 'has_gap'> {
  id: string;
  messageIds: string[];
}

/** What changed after the revisions that a phone holds, most recently active chats first. */
export async function catchUp(me: Actor, held: Revisions): Promise<Omit<CatchUp, 'epoch'>> {
  const current: Position[] = await me.db
    .select({
      id: conversations.id,
      revision: conversations.revision,
      restart_revision: members.restart_revision,
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .where(eq(members.profile_id, me.id))
    .orderBy(desc(conversations.active_at));

  const currentIds = current.map(({ id }) => id);
  const changed = current.filter(({ id, revision }) => revision !== held[id]);

  return {
    changes: await describeChanges(me, changed.slice(0, MAX_CHATS_PER_ANSWER), held),
    removed_ids: difference(Object.keys(held), currentIds),
    has_more: changed.length > MAX_CHATS_PER_ANSWER,
    server_time: await readClock(me.db),
  };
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

async function describeChanges(
  me: Actor,
  changed: Position[],
  held: Revisions,
): Promise<ChatChange[]> {
  if (changed.length === 0) return [];

  const gaps = await findGaps(me, changed, held);
  const chatIds = gaps.map(gap => gap.id);
  const messageIds = gaps.flatMap(gap => gap.messageIds);

  const chats = await findConversations(me, isAnyOf(conversations.id, chatIds));
  const found = await findMessagesById(me, messageIds);
  const chatOf = keyBy(chats, chat => chat.id);
  const messagesOf = groupBy(found, message => message.conversation_id);

  return gaps.flatMap(({ id, hidden_ids, restart, has_gap }) => {
    const conversation = chatOf[id];

    return conversation
      ? { conversation, messages: messagesOf[id] ?? [], hidden_ids, restart, has_gap }
      : [];
  });
}

/** A copy that is spoiled, or over a page behind, starts again from the newest page. */
async function findGaps(me: Actor, changed: Position[], held: Revisions): Promise<Gap[]> {
  const copies = changed.map(({ id }) => ({ id, revision: held[id] ?? 0 }));
  const spoiledIds = changed
    .filter(chat => isSpoiled(chat, held[chat.id] ?? 0))
    .map(({ id }) => id);
  const copy = { id: sql<string>`copy.id`, revision: sql`copy.revision` };

  const hiddenSince = me.db
    .select({ id: hiddenMessages.message_id })
    .from(hiddenMessages)
    .where(
      and(eq(hiddenMessages.conversation_id, copy.id), gt(hiddenMessages.revision, copy.revision)),
    );

  function latestBy(order: Column, count: number, filter?: SQL): SQL<string[]> {
    const latest = me.db
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.conversation_id, copy.id), isNotHidden, filter))
      .orderBy(desc(order))
      .limit(count);

    return sql`to_json(array${latest})`;
  }

  const rows = await me.db
    .select({
      id: copy.id,
      hiddenIds: sql<string[]>`array${hiddenSince}`,
      changedIds: latestBy(
        messages.revision,
        MESSAGE_PAGE_SIZE + 1,
        gt(messages.revision, copy.revision),
      ),
      newestIds: latestBy(messages.sent_at, MESSAGE_PAGE_SIZE),
    })
    .from(sql`json_to_recordset(${JSON.stringify(copies)}) as copy (id uuid, revision integer)`);

  return rows.map(({ id, hiddenIds, changedIds, newestIds }) => {
    if (spoiledIds.includes(id))
      return { id, messageIds: newestIds, hidden_ids: [], restart: true, has_gap: false };

    const has_gap = changedIds.length > MESSAGE_PAGE_SIZE;
    const messageIds = has_gap ? newestIds : changedIds;
    return { id, messageIds, hidden_ids: hiddenIds, restart: has_gap, has_gap };
  });
}

/** The phone's copy predates a rejoin or a block, or is ahead of a restored backup. */
function isSpoiled({ revision, restart_revision }: Position, held: number): boolean {
  return held < restart_revision || held > revision;
}
