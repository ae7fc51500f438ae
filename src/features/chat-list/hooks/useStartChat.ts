import { useMutation } from '@tanstack/react-query';
import type { NewConversation } from '@tapri/contract';

import { useMessageEngine } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import { useAppNavigation } from '@shared/navigation/routes';

interface ChatStart {
  start: (fields: NewConversation, onOpen?: () => void) => void;
  isStarting: boolean;
}

/** Opens a new or existing chat, so that Back leads to the list of chats. */
export function useStartChat(): ChatStart {
  const engine = useMessageEngine();
  const navigation = useAppNavigation();
  const toast = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: (fields: NewConversation) => engine.findOrStart(fields),
    onError: toast.showError,
  });

  function show(conversationId: string, onOpen?: () => void): void {
    if (!navigation.isFocused()) return;

    navigation.popTo('Tabs', { screen: 'Chats' });
    navigation.navigate('Conversation', { conversationId });
    onOpen?.();
  }

  return {
    start: (fields, onOpen) => mutate(fields, { onSuccess: id => show(id, onOpen) }),
    isStarting: isPending,
  };
}

export function useOpenDirectChat(): { open: (profileId: string) => void; isOpening: boolean } {
  const { start, isStarting } = useStartChat();

  return { open: id => start({ kind: 'direct', member_ids: [id] }), isOpening: isStarting };
}
