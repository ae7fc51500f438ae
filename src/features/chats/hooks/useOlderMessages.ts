import { useMutation } from '@tanstack/react-query';

import type { Chat } from '../store/chat';
import { useChatEngine } from './useChatEngine';

interface OlderMessages {
  hasOlder: boolean;
  hasFailed: boolean;
  load: () => void;
}

export function useOlderMessages(chat: Chat): OlderMessages {
  const engine = useChatEngine();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => engine.loadOlder(chat.id),
  });
  const hasOlder = chat.completeFrom !== null;

  return {
    hasOlder,
    hasFailed: isError,
    load() {
      if (hasOlder && !isPending) mutate();
    },
  };
}
