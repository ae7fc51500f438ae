import { useQuery } from '@tanstack/react-query';
import type { Message } from '@tapri/contract';

import { findIn } from '../store/pages';
import { useWithWaitingChanges } from './useChat';
import { useChatState, useMessageEngine } from './useMessageEngine';

/** Looks a quoted message up in the open chat, and loads it if it is not there. */
export function useQuoted(chatId: string, messageId: string): Message | 'loading' | 'unavailable' {
  const { history } = useMessageEngine();
  const restarts = useChatState(({ histories }) => histories[chatId]?.restarts);
  const held = useChatState(({ histories }) => findIn(histories[chatId], messageId));
  const quoted = useWithWaitingChanges(held);

  const { isPending } = useQuery({
    queryKey: ['quote', messageId, restarts],
    queryFn: () => history.loadMessage(chatId, messageId).then(() => null),
    enabled: !held && restarts !== undefined,
    // The message leaves memory with its chat, so the next visit has to load it again.
    gcTime: 0,
  });

  return quoted ?? (isPending && !held ? 'loading' : 'unavailable');
}
