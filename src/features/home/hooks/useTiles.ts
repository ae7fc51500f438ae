import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tile } from '@tapri/contract';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { tileService } from '../services/tileService';
import { canOpen } from '../tileRoutes';

export function useTiles(): UseQueryResult<Tile[]> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['tiles'],
    queryFn: () => tileService.list(api),
    select: tiles => tiles.filter(canOpen),
  });
}
