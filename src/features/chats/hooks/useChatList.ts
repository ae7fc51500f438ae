import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import { listedChats } from '../store/chatList';
import { unreadCountOf } from '../store/marks';
import { useChatEngine, useChatState } from './useChatEngine';

interface ChatList {
  /** Undefined until this phone knows whether the member has any chats. */
  data: Chat[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useChatList(): ChatList {
  const { catchUp } = useChatEngine();
  const chats = useChatState(listedChats);
  const hasCaughtUpOnce = useChatState(state => state.clockOffset !== null);
  const error = useChatState(state => state.catchUpError);

  return { data: hasCaughtUpOnce || chats.length > 0 ? chats : undefined, error, refetch: catchUp };
}

export function useUnreadChatCount(): number {
  const { memberId } = useSession();

  return useChatState(
    ({ chats }) => Object.values(chats).filter(chat => unreadCountOf(chat, memberId) > 0).length,
  );
}
