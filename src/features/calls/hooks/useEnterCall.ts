import { useToast } from '@shared/components/Toast';
import { useIsOnline } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { ApiError } from '@shared/services/apiError';

import type { CallEngine } from '../engine/callEngine';
import { ongoingCallOf } from '../store/selectors';
import { useCallEngine } from './useCallEngine';

/** What a call button does: enters the call, returns to it, or says why it cannot. */
export function useEnterCall(): CallEngine['enter'] {
  const engine = useCallEngine();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();

  return target => {
    const ongoing = ongoingCallOf(engine.store.getState());
    // The second tap of a double tap finds a call that the server has not started yet.
    const isStarting = ongoing?.call === null;

    if (isStarting || ongoing?.call?.conversation_id === target.conversation_id) {
      navigation.navigate('Call', undefined, { pop: true });
    } else if (ongoing || !isOnline) {
      toast.showError(new ApiError(ongoing ? 'already_in_call' : 'offline'));
    } else {
      engine.enter(target);
    }
  };
}
