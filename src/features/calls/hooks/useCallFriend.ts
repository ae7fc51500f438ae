import { useMutation } from '@tanstack/react-query';
import type { CallMedia } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { callService } from '../services/callService';
import { useEnterCall } from './useEnterCall';

interface CallFriend {
  call: (friendId: string, media: CallMedia) => void;
  /** The friend whose chat is being looked up. */
  pendingId: string | null;
}

/** On a slow connection only the last tap rings, and none does once the screen has closed. */
export function useCallFriend(): CallFriend {
  const { api } = useSession();
  const enter = useEnterCall();
  const toast = useToast();

  const lookUp = useMutation({
    mutationFn: (friendId: string) => callService.chatIdWith(api, friendId),
  });

  return {
    call: (friendId, media) =>
      lookUp.mutate(friendId, {
        onSuccess: conversation_id => enter({ conversation_id, media }),
        onError: error => toast.showError(error),
      }),
    pendingId: lookUp.isPending ? lookUp.variables : null,
  };
}
