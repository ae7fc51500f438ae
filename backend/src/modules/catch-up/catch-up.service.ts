import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type ChatChange,
  type Conversation,
  type Revisions,
} from '@tapri/contract';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Actor } from '../../actor';
import { readClock } from '../../db/clock';
import { isAnyOf } from '../../db/rows';
import { findConversations } from '../conversations/conversations.service';
import { conversations, members } from '../conversations/conversations.tables';
import { findMessages, pageOfHistory } from '../messages/messages.service';
import { hiddenMessages, messages } from '../messages/messages.tables';

// Keeps one answer small enough for a slow network. The phone asks again while `has_more`.
const MAX_CHATS_PER_ANSWER = 20;

interface Position {
  id: string;
  revision: number;
  restart_revision: number;
}

/** What changed after the revisions that a phone holds, most recently active chats first. */
export async function catchUp(me: Actor, held: Revisions): Promise<CatchUp> {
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

async function describeChanges(
  me: Actor,
  changed: Position[],
  held: Revisions,
): Promise<ChatChange[]> {
  if (changed.length === 0) return [];

  const ids = changed.map(({ id }) => id);
  const spoiledIds = changed
    .filter(position => isSpoiled(position, held[position.id] ?? 0))
    .map(({ id }) => id);

  const changes: ChatChange[] = [];
  for (const conversation of await findConversations(me, isAnyOf(conversations.id, ids))) {
    changes.push(
      spoiledIds.includes(conversation.id)
        ? await restart(me, conversation)
        : await changeSince(me, conversation, held[conversation.id] ?? 0),
    );
  }
  return changes;
}

/** The phone's copy predates a rejoin or a block, or is ahead of a restored backup. */
function isSpoiled({ revision, restart_revision }: Position, held: number): boolean {
  return held < restart_revision || held > revision;
}

async function changeSince(
  me: Actor,
  conversation: Conversation,
  held: number,
): Promise<ChatChange> {
  const isChanged = and(eq(messages.conversation_id, conversation.id), gt(messages.revision, held));
  const changed = await findMessages(me, isChanged, MESSAGE_PAGE_SIZE + 1, desc(messages.revision));
  if (changed.length > MESSAGE_PAGE_SIZE) return restart(me, conversation);

  const hidden = await me.db
    .select({ id: hiddenMessages.message_id })
    .from(hiddenMessages)
    .where(
      and(eq(hiddenMessages.conversation_id, conversation.id), gt(hiddenMessages.revision, held)),
    );

  return {
    conversation,
    messages: changed,
    hidden_ids: hidden.map(({ id }) => id),
    restart: false,
  };
}

async function restart(me: Actor, conversation: Conversation): Promise<ChatChange> {
  const newest = await pageOfHistory(me, conversation.id, {});

  return { conversation, messages: newest.items, hidden_ids: [], restart: true };
}
