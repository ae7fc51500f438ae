import type { ChatPreferences } from '@tapri/contract';
import { orderBy } from 'es-toolkit';

import type { Chat } from './chat';
import type { ChatState } from './chatStore';
import { unreadCountOf } from './marks';
import { unsentMessagesIn } from './outgoing';
import { matches } from './words';

export const CHAT_FILTERS = ['all', 'unread', 'groups'] as const;

export type ChatView = (typeof CHAT_FILTERS)[number] | 'archived';

/** The part of the store that lists are made from. */
type Held = Pick<ChatState, 'chats' | 'outbox'>;

/** With the changes that still wait in the outbox. */
export function preferencesOf({ outbox }: Held, chat: Chat): ChatPreferences {
  const preferences = { ...chat.preferences };

  for (const change of outbox) {
    if (change.kind === 'arrange' && change.chatId === chat.id)
      preferences[change.preference] = change.value;
  }
  return preferences;
}

/** Pinned chats first, then the newest. A direct chat in which nobody has written yet is left out. */
export function listedChats(held: Held, isWanted: (chat: Chat) => boolean = () => true): Chat[] {
  const lines = Object.values(held.chats)
    .filter(isWanted)
    .flatMap(chat => {
      const writtenAt = unsentMessagesIn(held.outbox, chat.id).at(-1)?.writtenAt ?? '';
      const activeAt = writtenAt > chat.active_at ? writtenAt : chat.active_at;
      const isListed =
        chat.kind === 'group' || chat.active_at > chat.created_at || writtenAt || chat.draft.trim();

      return isListed ? { chat, activeAt, pinned: preferencesOf(held, chat).pinned } : [];
    });

  return orderBy(lines, ['pinned', 'activeAt'], ['desc', 'desc']).map(({ chat }) => chat);
}

export function chatsIn(view: ChatView, held: Held, memberId: string): Chat[] {
  return listedChats(held, chat => {
    if (preferencesOf(held, chat).archived) return view === 'archived';
    if (view === 'unread') return unreadCountOf(chat, memberId) > 0;
    if (view === 'groups') return chat.kind === 'group';
    return view === 'all';
  });
}

/** Archived chats are found too, and a direct chat also by the other person's handle. */
export function chatsNamed(typed: string, held: Held, memberId: string): Chat[] {
  return listedChats(held, chat => {
    const peer = chat.members.find(member => member.profile_id !== memberId)?.profile;

    return matches(chat.title ?? [peer?.display_name, peer?.handle].join(' '), typed);
  });
}
