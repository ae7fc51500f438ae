import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SignedInDevice } from '@tapri/contract';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { useSession } from '@shared/session/useSession';

import { accountService } from '../services/accountService';

const DEVICES_KEY = ['devices'];

export function useDevices(): UseQueryResult<SignedInDevice[]> {
  const { api } = useSession();

  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: () => accountService.listDevices(api),
    staleTime: 0,
  });
}

export function useSignOutDevice(): (id: string) => void {
  const { api } = useSession();

  return useOptimisticMutation<SignedInDevice[], string>({
    queryKey: DEVICES_KEY,
    mutationFn: id => accountService.signOutDevice(api, id),
    predict: (devices, id) => devices.filter(device => device.id !== id),
  }).mutate;
}
