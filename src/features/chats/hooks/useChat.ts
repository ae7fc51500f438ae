import { useMemo } from 'react';

import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import { withWaitingChanges } from '../store/outgoing';
import { useChatState } from './useChatEngine';

/** A chat as the member should see it, with their own unsent changes applied. */
export function useChat(chatId: string): Chat | undefined {
  const { memberId } = useSession();
  const chat = useChatState(state => state.chats[chatId]);
  const waiting = useChatState(state =>
    state.outbox.filter(outgoing => outgoing.chatId === chatId),
  );

  return useMemo(
    () => chat && withWaitingChanges(chat, waiting, memberId),
    [chat, waiting, memberId],
  );
}
