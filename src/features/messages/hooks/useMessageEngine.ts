import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@shared/session/useSession';

import { createMessageEngine, type MessageEngine } from '../engine/messageEngine';
import type { ChatState } from '../store/chatStore';

export function useMessageEngine(): MessageEngine {
  return useSession().engineOf(createMessageEngine);
}

/** Renders again only when the selection, or one of its own entries, changes. */
export function useChatState<Selected>(select: (state: ChatState) => Selected): Selected {
  return useStore(useMessageEngine().store, useShallow(select));
}
