import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoreSearch } from '@tapri/contract';

import { useDebounced } from '@shared/hooks/useDebounced';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { toProducts, type Product } from '../products';
import { priceService } from '../services/priceService';

export function useProductSearch(typed: string): UseQueryResult<Product[]> {
  const { api } = useSession();
  const search = useDebounced(typed);

  return useQuery({
    queryKey: ['prices', 'search', search],
    queryFn: () => priceService.search(api, search),
    select: toProducts,
    placeholderData: keepPreviousData,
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
