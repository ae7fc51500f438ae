import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPreferences } from '@tapri/contract';
import * as z from 'zod';

import { useDevice } from '@shared/device/useDevice';
import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { preferenceService } from '../services/preferenceService';

const PREFERENCES_KEY = ['notifications', 'preferences'];
const STAY_CONNECTED_KEY = ['notifications', 'stayConnected'];
const STORAGE_KEY = 'stayConnected';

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

interface StayConnected {
  /** Null until the member has chosen, and undefined until that is known. */
  isOn: boolean | null | undefined;
  choose(isOn: boolean): void;
}

/** This choice is the phone's own, and is saved there. */
export function useStayConnected(): StayConnected {
  const { storage, queryClient } = useSession();
  const { data } = useQuery({
    queryKey: STAY_CONNECTED_KEY,
    queryFn: () => storage.read(STORAGE_KEY, z.boolean()),
    staleTime: Infinity,
  });

  return {
    isOn: data,
    choose(isOn) {
      queryClient.setQueryData(STAY_CONNECTED_KEY, isOn);
      void storage.write(STORAGE_KEY, isOn);
    },
  };
}

/** Whether the system's settings stop notifications. Checked on every return to the app. */
export function useIsBlockedBySystem(): boolean {
  const { notifications } = useDevice();
  const { data } = useQuery({
    queryKey: ['notifications', 'allowed'],
    queryFn: notifications.isAllowed,
    staleTime: 0,
  });

  return data === false;
}
