import { useQuery } from '@tanstack/react-query';
import type { Message } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import { withWaitingChanges } from '../../store/outgoing';
import { useChatEngine, useChatState } from '../useChatEngine';

/** Looks a quoted message up in the chat, and fetches it into the chat if it is not there. */
export function useQuoted(chatId: string, messageId: string): Message | 'loading' | 'unavailable' {
  const { memberId } = useSession();
  const { store, history } = useChatEngine();
  const startedAt = useChatState(({ chats }) => chats[chatId]?.startedAt);
  const quoted = useChatState(({ chats, outbox }) => {
    const chat = chats[chatId];
    const changes = outbox.filter(
      change =>
        (change.kind === 'edit' || change.kind === 'delete') && change.message_id === messageId,
    );

    return chat && withWaitingChanges(chat, changes, memberId).messages[messageId];
  });

  const { isPending } = useQuery({
    queryKey: ['quote', messageId, startedAt],
    async queryFn() {
      const chat = store.getState().chats[chatId];
      if (chat) await history.loadMessage(chat, messageId);
      return null;
    },
    enabled: !quoted,
  });

  return quoted ?? (isPending ? 'loading' : 'unavailable');
}
