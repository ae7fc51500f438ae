import { useAppNavigation } from '@shared/navigation/routes';

import { useConversationControls } from './useConversation';

/** Call the result on opening a screen that sends, so that the chat then shows what was sent. */
export function useJumpOnReturn(): () => void {
  const { jumpToNewest } = useConversationControls();
  const navigation = useAppNavigation();

  return () => {
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      jumpToNewest();
    });
  };
}
