import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@shared/components/Toast';
import type { Api } from '@shared/services/api';
import { useSession } from '@shared/session/useSession';

import { useChatEngine } from './useChatEngine';

/** Runs one of `groupService`'s calls, and finishes once the phone's copy shows the result. */
export function useGroupChange(): UseMutationResult<void, unknown, (api: Api) => Promise<void>> {
  const { api } = useSession();
  const { catchUp } = useChatEngine();
  const toast = useToast();

  return useMutation({
    mutationFn: change => change(api),
    onSuccess: catchUp,
    onError: toast.showError,
  });
}
