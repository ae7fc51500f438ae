import type { CallMedia } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { callService } from '../services/callService';
import { useEnterCall } from './useEnterCall';

export function useCallFriend(): (friendId: string, media: CallMedia) => void {
  const { api } = useSession();
  const enter = useEnterCall();
  const toast = useToast();

  return (friendId, media) => {
    callService
      .chatIdWith(api, friendId)
      .then(conversation_id => enter({ conversation_id, media }), toast.showError);
  };
}
