import type { Loadable } from '@shared/components/QueryView';
import { useSession } from '@shared/session/useSession';

import type { Chat } from '../../store/chat';
import { chatsIn, listedChats, preferencesOf, type ChatView } from '../../store/chatList';
import { useChatEngine, useChatState } from '../useChatEngine';

/**
 * Without a view it gives every chat, archived or not. It has no data until this phone knows
 * whether the member has any chats.
 */
export function useChatList(view?: ChatView): Loadable<Chat[]> {
  const { memberId } = useSession();
  const { catchUp } = useChatEngine();
  // A selector that made the list would sort it again at each upload step and presence ping.
  const held = useChatState(({ chats, outbox }) => ({ chats, outbox }));
  const chats = view ? chatsIn(view, held, memberId) : listedChats(held);
  const hasCaughtUpOnce = useChatState(state => state.clockOffset !== null);
  const error = useChatState(state => state.catchUpError);

  return { data: hasCaughtUpOnce || chats.length > 0 ? chats : undefined, error, refetch: catchUp };
}

/** Muted and archived chats ask for no attention, so they are not counted. */
export function useUnreadChatCount(): number {
  const { memberId } = useSession();

  return useChatState(
    state =>
      chatsIn('unread', state, memberId).filter(chat => !preferencesOf(state, chat).muted).length,
  );
}
