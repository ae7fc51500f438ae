import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PriceComparison, StoreSearch } from '@tapri/contract';

import { useDebounced } from '@shared/hooks/useDebounced';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { priceService } from '../services/priceService';

export function useProductSearch(typed: string): UseQueryResult<PriceComparison> {
  const { api } = useSession();
  const search = useDebounced(typed);

  return useQuery({
    queryKey: ['prices', 'search', search],
    queryFn: () => priceService.search(api, search),
  });
}

export function useStoreSearches(): UseQueryResult<StoreSearch[]> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['prices', 'stores'],
    queryFn: () => priceService.listStores(api),
  });
}
