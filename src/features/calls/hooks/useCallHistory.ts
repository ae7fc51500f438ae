import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Call, CallFilter } from '@tapri/contract';
import { useEffect } from 'react';

import { useIsInFront } from '@shared/device/useDevice';
import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { callService, type UnseenCalls } from '../services/callService';

export const CALL_HISTORY_KEY = ['calls', 'history'];
export const UNSEEN_CALLS_KEY = ['unseenCalls'];

const NONE_UNSEEN: UnseenCalls = { count: 0 };

export function useCallHistory(filter: CallFilter): PagedList<Call> {
  const { api } = useSession();

  return usePagedList(
    [...CALL_HISTORY_KEY, filter],
    cursor => callService.list(api, filter, cursor),
    {
      ...KEPT_OFFLINE,
      // A call updates at every mute, so the list waits until it is on screen again.
      enabled: useIsFocused(),
    },
  );
}

/** Missed calls since the member last looked at the Calls tab, on any of their devices. */
export function useUnseenCalls(): UnseenCalls {
  const { api } = useSession();

  return (
    useQuery({
      ...KEPT_OFFLINE,
      queryKey: UNSEEN_CALLS_KEY,
      queryFn: () => callService.readUnseen(api),
    }).data ?? NONE_UNSEEN
  );
}

export function useSeeCalls(): () => void {
  const { api, queryClient } = useSession();

  return useMutation({
    mutationFn: () => callService.markSeen(api),
    onSuccess: () => queryClient.setQueryData(UNSEEN_CALLS_KEY, NONE_UNSEEN),
  }).mutate;
}

export function useMarkCallsSeen(): void {
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const unseen = useUnseenCalls().count;
  const markSeen = useSeeCalls();

  useEffect(() => {
    if (isFocused && isInFront && unseen > 0) markSeen();
  }, [isFocused, isInFront, unseen, markSeen]);
}
