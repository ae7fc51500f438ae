import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { tileService } from '../services/tileService';
import { isKnownTile, type KnownTile } from '../tileRoutes';

export function useTiles(): UseQueryResult<KnownTile[]> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['tiles'],
    queryFn: () => tileService.list(api),
    select: tiles => tiles.filter(isKnownTile),
  });
}
