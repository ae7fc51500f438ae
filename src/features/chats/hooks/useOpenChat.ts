import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Chat } from '../store/chat';
import { useChatEngine, useChatState } from './useChatEngine';

/** Reads a chat, and marks it as the one on screen for as long as this screen is on top. */
export function useOpenChat(chatId: string): Chat | undefined {
  const { store } = useChatEngine();

  useFocusEffect(
    useCallback(() => {
      store.setState({ openChatId: chatId });

      return () => {
        if (store.getState().openChatId === chatId) store.setState({ openChatId: null });
      };
    }, [store, chatId]),
  );

  return useChatState(state => state.chats[chatId]);
}
