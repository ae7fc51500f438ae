import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { useMessageEngine } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import type { Api } from '@shared/services/api';
import { useSession } from '@shared/session/useSession';

import { JOINING_KEY } from './useGroupLink';

/** Runs a change to who is in a group, and finishes once the phone's copy shows the result. */
export function useGroupChange(): UseMutationResult<void, unknown, (api: Api) => Promise<void>> {
  const { api, queryClient } = useSession();
  const { catchUp } = useMessageEngine();
  const toast = useToast();

  return useMutation({
    mutationFn: change => change(api),
    // The change has been made even if the catch-up fails, and that tries again by itself.
    onSuccess: () =>
      Promise.all([
        catchUp.run().catch(noop),
        queryClient.invalidateQueries({ queryKey: JOINING_KEY }),
      ]),
    onError: toast.showError,
  });
}
