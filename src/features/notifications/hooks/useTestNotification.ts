import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { TEST_PUSH_SECONDS } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';
import { createScope } from '@shared/utils/scope';

const PATIENCE_MS = 2 * TEST_PUSH_SECONDS * 1000;

/** Asks the server for a notification, and finds out whether it arrives in time. */
export function useTestNotification(): UseMutationResult<'arrived' | 'lost', Error, void> {
  const { socket, device } = useSession();
  const toast = useToast();

  function awaitPush(): Promise<'arrived' | 'lost'> {
    const scope = createScope();
    // A phone that suspends the app stops its timers too, and delivers the push on its return.
    const deadline = Date.now() + PATIENCE_MS;

    return new Promise<'arrived' | 'lost'>(resolve => {
      scope.schedule('patience', PATIENCE_MS, () => resolve('lost'));
      scope.onClose(
        device.push.onIncoming(({ kind }) => {
          if (kind === 'test') resolve(Date.now() < deadline ? 'arrived' : 'lost');
        }),
      );
    }).finally(scope.close);
  }

  return useMutation({
    mutationFn: () => socket.request('push.test', { delay_s: TEST_PUSH_SECONDS }).then(awaitPush),
    onError: error => toast.showError(error),
  });
}
