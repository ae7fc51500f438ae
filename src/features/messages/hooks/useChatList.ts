import type { ChatPreferences } from '@tapri/contract';
import { pickBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Loadable } from '@shared/components/QueryView';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import {
  chatsIn,
  listedChats,
  preferencesOf,
  type ChatView,
  type HeldChats,
} from '../store/chatList';
import { ARRANGE, SEND } from '../store/kinds';
import { nextMentionIdOf, unreadCountOf } from '../store/marks';
import { useChatState, useMessageEngine } from './useMessageEngine';

export function useHeldChats(): HeldChats {
  const { drafts } = useSession();
  // A selector that made a list would sort it again at each upload step and presence ping.
  const chats = useChatState(state => state.chats);
  const entries = useWaiting(all => [...entriesOf(SEND, all), ...entriesOf(ARRANGE, all)]);
  const draftIds = useStore(
    drafts.store,
    useShallow(all => Object.keys(pickBy(all, draft => draft.text.trim() !== ''))),
  );

  return { chats, entries, draftIds };
}

/**
 * Without a view it gives every chat, archived or not. It has no data until this phone knows
 * whether the member has any chats.
 */
export function useChatList(view?: ChatView): Loadable<Chat[]> {
  const { catchUp } = useMessageEngine();
  const held = useHeldChats();
  const chats = view ? chatsIn(view, held) : listedChats(held);
  const hasCaughtUpOnce = useChatState(state => state.epoch !== null);
  const error = useChatState(state => state.catchUpError);
  const isKnown = hasCaughtUpOnce || Object.keys(held.chats).length > 0;

  return { data: isKnown ? chats : undefined, error, refetch: catchUp.nudge };
}

export function useChatPreferences(chat: Chat): ChatPreferences {
  return useWaiting(entries => preferencesOf(entries, chat));
}

/** Muted and archived chats ask for no attention, unless they mention the member. */
export function useUnreadChatCount(): number {
  const { memberId } = useSession();
  const arrangements = useWaiting(entries => entriesOf(ARRANGE, entries));

  function wantsAttention(chat: Chat): boolean {
    if (unreadCountOf(chat) === 0) return false;
    if (nextMentionIdOf(chat, memberId)) return true;

    const { muted, archived } = preferencesOf(arrangements, chat);
    return !muted && !archived;
  }

  return useChatState(({ chats }) => Object.values(chats).filter(wantsAttention).length);
}
