import type { ChatPreferences } from '@tapri/contract';
import { orderBy } from 'es-toolkit';

import type { Chat } from './chat';
import type { ChatState } from './chatStore';
import { unreadCountOf } from './marks';
import { unsentMessagesIn } from './outgoing';
import { matches } from './words';

export const CHAT_FILTERS = ['all', 'unread', 'groups'] as const;

export type ChatView = (typeof CHAT_FILTERS)[number] | 'archived';

/** With the changes that still wait in the outbox. */
export function preferencesOf({ outbox }: ChatState, chat: Chat): ChatPreferences {
  const preferences = { ...chat.preferences };

  for (const change of outbox) {
    if (change.kind === 'arrange' && change.chatId === chat.id)
      preferences[change.preference] = change.value;
  }
  return preferences;
}

/** Pinned chats first, then the newest. A direct chat in which nobody has written yet is left out. */
export function listedChats(state: ChatState): Chat[] {
  function activeAt(chat: Chat): string {
    const writtenAt = unsentMessagesIn(state.outbox, chat.id).at(-1)?.writtenAt ?? '';
    return writtenAt > chat.active_at ? writtenAt : chat.active_at;
  }

  const written = Object.values(state.chats).filter(
    chat =>
      chat.kind === 'group' ||
      chat.active_at > chat.created_at ||
      chat.draft.trim() ||
      unsentMessagesIn(state.outbox, chat.id).length > 0,
  );

  return orderBy(written, [chat => preferencesOf(state, chat).pinned, activeAt], ['desc', 'desc']);
}

export function chatsIn(view: ChatView, state: ChatState, memberId: string): Chat[] {
  return listedChats(state).filter(chat => {
    if (preferencesOf(state, chat).archived) return view === 'archived';
    if (view === 'unread') return unreadCountOf(chat, memberId) > 0;
    if (view === 'groups') return chat.kind === 'group';
    return view === 'all';
  });
}

/** Archived chats are found too, and a direct chat also by the other person's handle. */
export function chatsNamed(typed: string, state: ChatState, memberId: string): Chat[] {
  return listedChats(state).filter(chat => {
    const peer = chat.members.find(member => member.profile_id !== memberId)?.profile;

    return matches(chat.title ?? [peer?.display_name, peer?.handle].join(' '), typed);
  });
}
