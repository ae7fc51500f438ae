import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useChatEngine } from '../useChatEngine';

/** Marks a chat as the one on screen for as long as this screen is on top. */
export function useOpenChat(chatId: string): void {
  const { store } = useChatEngine();

  useFocusEffect(
    useCallback(() => {
      store.setState({ openChatId: chatId });

      return () => {
        if (store.getState().openChatId === chatId) store.setState({ openChatId: null });
      };
    }, [store, chatId]),
  );
}
