import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPreferences } from '@tapri/contract';
import * as z from 'zod';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';

import { preferenceService } from '../services/preferenceService';

const PREFERENCES_KEY = ['notifications', 'preferences'];

type Changes = Partial<NotificationPreferences>;

export function usePreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: PREFERENCES_KEY,
    queryFn: () => preferenceService.read(api),
  });
}

export function useChangePreferences(): (changes: Changes) => void {
  const { api } = useSession();

  return useOptimisticMutation<NotificationPreferences, Changes>({
    queryKey: PREFERENCES_KEY,
    mutationFn: changes => preferenceService.change(api, changes),
    predict: (preferences, changes) => ({ ...preferences, ...changes }),
  }).mutate;
}

/** This choice is the phone's own. It is null until the member has made it. */
export function useStayConnected(): [boolean | null | undefined, (isOn: boolean) => void] {
  return useSaved('stayConnected', z.boolean());
}
