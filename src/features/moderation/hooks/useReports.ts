import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Case, ReportTarget } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { usePagedList, withChanged, type PagedList, type Pages } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { reportService, type Ruling } from '../services/reportService';

const QUEUE_KEY = ['moderation'];

/** The mutation takes the reason. */
export function useFileReport(target: ReportTarget): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  const toast = useToast();

  return useMutation({
    mutationFn: reason => reportService.file(api, { ...target, reason }),
    onError: error => toast.showError(error),
  });
}

export function useCases(): PagedList<Case> {
  const { api } = useSession();

  return usePagedList(QUEUE_KEY, cursor => reportService.listCases(api, cursor));
}

export function useSettleCase(): (ruling: Ruling) => void {
  const { api } = useSession();

  return useOptimisticMutation<Pages<Case>, Ruling>({
    queryKey: QUEUE_KEY,
    mutationFn: ruling => reportService.settle(api, ruling),
    predict: (pages, { caseId }) => withChanged(pages, caseId, () => null),
  }).mutate;
}
