import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Standing } from '@tapri/contract';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { standingService } from '../services/standingService';
import { STANDING_KEY } from '../store/keys';

export function useStanding(options?: { refetchInterval: number }): UseQueryResult<Standing> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    ...options,
    queryKey: STANDING_KEY,
    queryFn: () => standingService.get(api),
  });
}
