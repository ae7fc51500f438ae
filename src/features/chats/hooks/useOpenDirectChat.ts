import { useMutation } from '@tanstack/react-query';

import { useToast } from '@shared/components/Toast';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { chatService } from '../services/chatService';
import { useChatEngine } from './useChatEngine';

interface OpenDirectChat {
  open: (profileId: string) => void;
  isOpening: boolean;
}

/** Opens the chat with a friend, so that Back leads to the list of chats. */
export function useOpenDirectChat(): OpenDirectChat {
  const { api } = useSession();
  const engine = useChatEngine();
  const navigation = useAppNavigation();
  const toast = useToast();

  async function findOrStart(profileId: string): Promise<string> {
    const held = Object.values(engine.store.getState().chats).find(
      chat =>
        chat.kind === 'direct' && chat.members.some(member => member.profile_id === profileId),
    );
    if (held) return held.id;

    const started = await chatService.startDirect(api, profileId);
    await engine.catchUp();
    return started.id;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: findOrStart,
    onError: toast.showError,
    onSuccess(conversationId) {
      navigation.popTo('Tabs', { screen: 'Chats' });
      navigation.navigate('Conversation', { conversationId });
    },
  });

  return { open: mutate, isOpening: isPending };
}
