import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useProvided } from '@shared/hooks/useProvided';

import type { ChatEngine } from '../engine/chatEngine';
import type { ChatState } from '../store/chatStore';

export const ChatEngineContext = createContext<ChatEngine | null>(null);

export function useChatEngine(): ChatEngine {
  return useProvided(ChatEngineContext);
}

/** Renders again only when the selection, or one of its own entries, changes. */
export function useChatState<Selected>(select: (state: ChatState) => Selected): Selected {
  return useStore(useChatEngine().screenStore, useShallow(select));
}
