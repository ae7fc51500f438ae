import type { Message } from '@tapri/contract';

import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import { EDIT } from '../store/kinds';
import { waitingChangesIn, withWaitingChanges } from '../store/outgoing';
import { useChatState } from './useMessageEngine';

export function useChat(chatId: string): Chat | undefined {
  return useChatState(state => state.chats[chatId]);
}

export function useIsEditWaiting(messageId: string): boolean {
  return useWaiting(entries =>
    entriesOf(EDIT, entries).some(({ payload }) => payload.message_id === messageId),
  );
}

/** A message as the member should see it, with their own unsent changes applied. */
export function useWithWaitingChanges(message: Message | null | undefined): Message | null {
  const { memberId } = useSession();
  const changes = useWaiting(entries => waitingChangesIn(entries, message?.conversation_id ?? ''));

  return message ? withWaitingChanges(message, changes, memberId) : null;
}
