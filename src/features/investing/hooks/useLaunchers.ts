import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Launcher } from '@tapri/contract';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { launcherService } from '../services/launcherService';

export function useLaunchers(): UseQueryResult<Launcher[]> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['launchers'],
    queryFn: () => launcherService.list(api),
  });
}
