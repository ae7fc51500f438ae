import type { Message } from '@tapri/contract';
import { createContext, useEffect, useMemo, useState } from 'react';

import { useToast } from '@shared/components/Toast';
import { useProvided } from '@shared/hooks/useProvided';

import type { Chat } from '../../store/chat';
import { useChatEngine } from '../useChatEngine';

/** The message that the composer is replying to or editing. */
export interface Target {
  mode: 'reply' | 'edit';
  messageId: string;
}

/** Where the list was last sent. `visit` tells two jumps to one place apart. */
export interface Anchor {
  visit: number;
  messageId: string | null;
}

/** What a row may ask of its screen. It never changes, so it renders no row again. */
interface ConversationControls {
  aim: (mode: Target['mode'], message: Message) => void;
  clearTarget: () => void;
  jumpTo: (messageId: string) => void;
  jumpToNewest: () => void;
}

interface Conversation {
  target: Target | null;
  /** Null until the first jump. */
  anchor: Anchor | null;
  controls: ConversationControls;
}

export const ConversationContext = createContext<ConversationControls | null>(null);

export function useConversationControls(): ConversationControls {
  return useProvided(ConversationContext);
}

export function useConversation(chatId: string, openAtId: string | undefined): Conversation {
  const { history, store } = useChatEngine();
  const toast = useToast();
  const [target, setTarget] = useState<Target | null>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);

  const controls = useMemo((): ConversationControls => {
    async function moveTo(messageId: string | null): Promise<void> {
      const chat: Chat | undefined = store.getState().chats[chatId];
      if (!chat) return;

      if (messageId) await history.showAround(chat, messageId);
      else history.showNewest(chat);
      setAnchor(last => ({ messageId, visit: (last?.visit ?? 0) + 1 }));
    }

    return {
      aim: (mode, message) => setTarget({ mode, messageId: message.id }),
      clearTarget: () => setTarget(null),
      jumpTo: messageId => void moveTo(messageId).catch(toast.showError),
      jumpToNewest: () => void moveTo(null),
    };
  }, [history, store, toast, chatId]);

  useEffect(() => {
    if (openAtId) controls.jumpTo(openAtId);

    // The next visit starts at the newest messages again.
    return controls.jumpToNewest;
  }, [controls, openAtId]);

  return { target, anchor, controls };
}
