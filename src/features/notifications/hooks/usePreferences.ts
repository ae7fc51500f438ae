import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPreferences } from '@tapri/contract';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { useSession } from '@shared/session/useSession';

import {
  PREFERENCES_KEY,
  preferenceService,
  preferencesQuery,
} from '../services/preferenceService';

type Changes = Partial<NotificationPreferences>;

export function usePreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useSession();

  return useQuery({ ...preferencesQuery(api), staleTime: 0 });
}

export function useChangePreferences(): (changes: Changes) => void {
  const { api } = useSession();

  return useOptimisticMutation<NotificationPreferences, Changes>({
    queryKey: PREFERENCES_KEY,
    mutationFn: changes => preferenceService.change(api, changes),
    predict: (preferences, changes) => ({ ...preferences, ...changes }),
  }).mutate;
}
