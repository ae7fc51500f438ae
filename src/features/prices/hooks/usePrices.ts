import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PriceComparison, StoreSearch } from '@tapri/contract';

import { useDebounced } from '@shared/hooks/useDebounced';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { toProducts, type Product } from '../products';
import { priceService } from '../services/priceService';

export interface Findings {
  products: Product[];
  isCatalogueEmpty: boolean;
}

function toFindings({ items, is_catalogue_empty = false }: PriceComparison): Findings {
  return { products: toProducts(items), isCatalogueEmpty: is_catalogue_empty };
}

export function useProductSearch(typed: string): UseQueryResult<Findings> {
  const { api } = useSession();
  const search = useDebounced(typed);

  return useQuery({
    queryKey: ['prices', 'search', search],
    queryFn: () => priceService.search(api, search),
    select: toFindings,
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
