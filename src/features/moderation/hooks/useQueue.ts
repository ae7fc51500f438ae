import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Case, Decision, QueueSize, Ruling, Verdict } from '@tapri/contract';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { useOwnProfile, useSession } from '@shared/session/useSession';

import { queueService, type DecisionList } from '../services/queueService';
import { MODERATION_KEY } from '../store/keys';

/** Nothing waits for a member who is not a moderator. */
export function useQueueSize(): QueueSize {
  const { api } = useSession();
  const isModerator = useOwnProfile().role === 'moderator';
  const { data } = useQuery({
    queryKey: [...MODERATION_KEY, 'size'],
    queryFn: () => queueService.measure(api),
    enabled: isModerator,
  });

  return isModerator && data ? data : { cases: 0, appeals: 0 };
}

export function useCases(): PagedList<Case> {
  const { api } = useSession();

  return usePagedList([...MODERATION_KEY, 'cases'], cursor => queueService.listCases(api, cursor));
}

export function useDecisions(list: DecisionList): PagedList<Decision> {
  const { api } = useSession();

  return usePagedList([...MODERATION_KEY, list], cursor =>
    queueService.listDecisions(api, list, cursor),
  );
}

/** A verdict is not queued offline, since another moderator may settle the case meanwhile. */
export function useSettleCase(
  caseId: string,
): UseMutationResult<void, Error, Partial<Ruling> & { verdict: Verdict }> {
  const { api, queryClient } = useSession();

  return useMutation({
    mutationFn: ({ verdict, ...ruling }) => queueService.settle(api, caseId, verdict, ruling),
    onSettled: () => queryClient.invalidateQueries({ queryKey: MODERATION_KEY }),
  });
}
