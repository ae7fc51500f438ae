import { matcherFor, type ChatPreferences } from '@tapri/contract';
import { orderBy } from 'es-toolkit';

import { entriesOf, type Entry } from '@shared/outbox/entry';

import { peerOf, type Chat } from './chat';
import { ARRANGE } from './kinds';
import { unreadCountOf } from './marks';
import { unsentMessagesIn } from './outgoing';

export const CHAT_FILTERS = ['all', 'unread', 'groups'] as const;

export type ChatView = (typeof CHAT_FILTERS)[number] | 'archived';

/** What lists of chats are made from. */
export interface HeldChats {
  chats: Record<string, Chat>;
  entries: Entry[];
  /** The ids of the chats that have a draft. */
  draftIds: string[];
}

/** With the changes that still wait in the outbox. */
export function preferencesOf(entries: Entry[], chat: Chat): ChatPreferences {
  const preferences = { ...chat.preferences };

  for (const { payload } of entriesOf(ARRANGE, entries)) {
    if (payload.chatId === chat.id) preferences[payload.preference] = payload.value;
  }
  return preferences;
}

/** Pinned chats first, then the newest. A direct chat in which nobody has written yet is left out. */
export function listedChats(
  { chats, entries, draftIds }: HeldChats,
  isWanted: (chat: Chat) => boolean = () => true,
): Chat[] {
  const lines = Object.values(chats)
    .filter(isWanted)
    .flatMap(chat => {
      const writtenAt = unsentMessagesIn(entries, chat.id).at(-1)?.writtenAt ?? '';
      const activeAt = writtenAt > chat.active_at ? writtenAt : chat.active_at;
      const hasWriting =
        chat.active_at > chat.created_at || writtenAt || draftIds.includes(chat.id);
      const isListed = chat.kind === 'group' || hasWriting;

      return isListed ? { chat, activeAt, pinned: preferencesOf(entries, chat).pinned } : [];
    });

  return orderBy(lines, ['pinned', 'activeAt'], ['desc', 'desc']).map(({ chat }) => chat);
}

export function chatsIn(view: ChatView, held: HeldChats): Chat[] {
  return listedChats(held, chat => {
    if (preferencesOf(held.entries, chat).archived) return view === 'archived';
    if (view === 'unread') return unreadCountOf(chat) > 0;
    if (view === 'groups') return chat.kind === 'group';
    return view === 'all';
  });
}

/** Archived chats are found too, and a direct chat also by the other person's handle. */
export function chatsNamed(typed: string, held: HeldChats, memberId: string): Chat[] {
  const matches = matcherFor(typed);

  return listedChats(held, chat => {
    const peer = peerOf(chat, memberId);

    return matches(chat.title ?? [peer?.display_name, peer?.handle].join(' '));
  });
}
