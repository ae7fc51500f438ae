import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GroupInvite, InvitedGroup, PublicProfile } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { nullIfNotFound } from '@shared/services/apiError';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { linkService } from '../services/linkService';

export const JOINING_KEY = ['joining'];

export interface GroupLink {
  /** Its data is null while the link is off. */
  query: UseQueryResult<GroupInvite | null>;
  replace: () => void;
  turnOff: () => void;
  setApproval: (needsApproval: boolean) => void;
  isChanging: boolean;
}

export function useGroupLink(groupId: string): GroupLink {
  const { api, queryClient } = useSession();
  const toast = useToast();
  const queryKey = [...JOINING_KEY, 'link', groupId];

  const query = useQuery({
    ...KEPT_OFFLINE,
    queryKey,
    queryFn: () => linkService.get(api, groupId).catch(nullIfNotFound),
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (change: () => Promise<GroupInvite | null>) => change(),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: link => queryClient.setQueryData(queryKey, link),
    onError: toast.showError,
  });

  return {
    query,
    replace: () => mutate(() => linkService.replace(api, groupId)),
    turnOff: () => mutate(() => linkService.turnOff(api, groupId)),
    setApproval: isOn => mutate(() => linkService.setApproval(api, groupId, isOn)),
    isChanging: isPending,
  };
}

export function useAskers(groupId: string): PublicProfile[] {
  const { api } = useSession();
  const { data = [] } = useQuery({
    queryKey: [...JOINING_KEY, 'askers', groupId],
    queryFn: () => linkService.listAskers(api, groupId),
  });

  return data;
}

/** Its data is null for a link that no longer works. */
export function useInvitedGroup(code: string): UseQueryResult<InvitedGroup | null> {
  const { api } = useSession();

  return useQuery({
    queryKey: [...JOINING_KEY, 'invited', code],
    queryFn: () => linkService.preview(api, code).catch(nullIfNotFound),
    staleTime: 0,
  });
}
