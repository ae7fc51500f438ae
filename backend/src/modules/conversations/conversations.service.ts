import { randomUUID } from 'node:crypto';

import type { ChatPreferences, Conversation, List, Member } from '@tapri/contract';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { groupBy, mapValues, omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThanPlaceholder, placeholdersOf, toCursor, type Cursor } from '../../db/cursor';
import type { Prepared, Queries, Query } from '../../db/database';
import { ME } from '../../db/policies';
import { firstOrNotFound, isAnyOfPlaceholder, pageOf } from '../../db/rows';
import { assertFriends } from '../friends/friends.service';
import { findMessagesById } from '../messages/messages.service';
import { lastMessageId, unreadCount, unreadMentions } from '../messages/unread.service';
import { assertAnotherMember, publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { conversations, members } from './conversations.tables';
import { withDeletedPeer } from './deletedPeer';
import { visiblePinIds } from './pins.service';
import { preferenceFields } from './preferences.service';
import { chatPreferences } from './preferences.tables';

const PAGE_SIZE = 250;
const NO_PREFERENCES = { pinned: false, muted: false, archived: false };

const memberFields = omit(getTableColumns(members), ['restart_revision', 'marked_in']);

type ConversationRow = Omit<typeof conversations.$inferSelect, 'pinned_ids'> & {
  pinned_ids: string[] | null;
  unread_mentions: Conversation['unread_mentions'] | null;
  preferences: ChatPreferences | null;
  unread_count: number;
  lastMessageId: string | null;
};

/** Returns the pair's chat, and starts it if they have none. */
export async function openDirectChat(me: Actor, otherId: string): Promise<Conversation> {
  await assertAnotherMember(me, otherId);
  await assertFriends(me, [otherId]);

  // The id is made here because the new row cannot be read back until it has members.
  const id = randomUUID();
  const pair = [me.id, otherId].sort();

  const inserted = await me.db
    .insert(conversations)
    .values({ id, kind: 'direct', pair, created_by: me.id })
    .onConflictDoNothing();
  if (inserted.rowCount) {
    await me.db
      .insert(members)
      .values(pair.map(profile_id => ({ conversation_id: id, profile_id })));
  }

  const rows = await conversationsWhere(me.db, eq(conversations.pair, pair));
  return firstOrNotFound(await toConversations(me, rows));
}

export function getConversation(me: Actor, id: string): Promise<Conversation> {
  return findConversationsById(me, [id]).then(firstOrNotFound);
}

export async function findConversationsById(me: Actor, ids: string[]): Promise<Conversation[]> {
  return toConversations(me, await me.prepared(withIds).execute({ ids }));
}

export async function listConversations(me: Actor, cursor?: Cursor): Promise<List<Conversation>> {
  const rows = await me.prepared(afterCursor).execute(placeholdersOf(cursor));
  const found = await toConversations(me, rows);

  return pageOf(found, PAGE_SIZE, last => toCursor(last.active_at, last.id));
}

/** The member's conversations, most recently active first. */
function conversationsWhere(db: Queries, filter: SQL): Query<ConversationRow> {
  return db
    .select({
      ...getTableColumns(conversations),
      preferences: preferenceFields,
      pinned_ids: visiblePinIds(db),
      unread_count: unreadCount(db),
      unread_mentions: unreadMentions(db),
      lastMessageId: lastMessageId(db),
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .leftJoin(chatPreferences, eq(chatPreferences.conversation_id, conversations.id))
    .where(and(eq(members.profile_id, ME), filter))
    .orderBy(desc(conversations.active_at), desc(conversations.id))
    .limit(PAGE_SIZE + 1);
}

function afterCursor(db: Queries): Prepared<ConversationRow> {
  const isOlder = olderThanPlaceholder(conversations.active_at, conversations.id);

  return conversationsWhere(db, isOlder).prepare('conversations_page');
}

function withIds(db: Queries): Prepared<ConversationRow> {
  const hasId = isAnyOfPlaceholder(members.conversation_id, 'ids');

  return conversationsWhere(db, hasId).prepare('conversations_by_id');
}

/** In two more queries, however many there are. */
async function toConversations(me: Actor, rows: ConversationRow[]): Promise<Conversation[]> {
  const ids = rows.map(row => row.id);
  const membersOf = await findMembers(me, ids);

  const lastMessageIds = rows.flatMap(row => row.lastMessageId ?? []);
  const lastMessages = await findMessagesById(me, lastMessageIds);
  const lastMessageOf = new Map(lastMessages.map(message => [message.conversation_id, message]));

  return rows.map(row => ({
    id: row.id,
    kind: row.kind,
    title: row.title,
    description: row.description ?? undefined,
    avatar_url: row.avatar_url ?? undefined,
    created_by: row.created_by,
    created_at: row.created_at,
    active_at: row.active_at,
    revision: row.revision,
    members: withDeletedPeer(row, membersOf[row.id] ?? []),
    last_message: lastMessageOf.get(row.id) ?? null,
    unread_count: row.unread_count,
    unread_mentions: row.unread_mentions ?? undefined,
    pinned_ids: row.pinned_ids ?? undefined,
    preferences: row.preferences ?? NO_PREFERENCES,
  }));
}

async function findMembers(
  me: Actor,
  conversationIds: string[],
): Promise<Record<string, Member[]>> {
  const rows = await me.prepared(membersOfChats).execute({ ids: conversationIds });

  return mapValues(
    groupBy(rows, row => row.conversation_id),
    group => group.map(row => omit(row, ['conversation_id'])),
  );
}

function membersOfChats(db: Queries): Prepared<Member & { conversation_id: string }> {
  return db
    .select({ ...memberFields, profile: publicProfile })
    .from(members)
    .innerJoin(profiles, eq(profiles.id, members.profile_id))
    .where(isAnyOfPlaceholder(members.conversation_id, 'ids'))
    .orderBy(members.joined_at, members.profile_id)
    .prepare('members_of_chats');
}
