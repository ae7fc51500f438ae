import {
  priceComparisonSchema,
  priceResultSchema,
  readableItemsOf,
  storeSearchSchema,
  type PriceComparison,
  type StoreSearch,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const priceService = {
  async search(api: Api, q: string): Promise<PriceComparison> {
    const response = await api.get('/prices', { params: { q } });
    return priceComparisonSchema
      .extend({ items: readableItemsOf(priceResultSchema) })
      .parse(response.data);
  },

  async listStores(api: Api): Promise<StoreSearch[]> {
    const response = await api.get('/prices/stores');
    return readList(storeSearchSchema, response.data).items;
  },
};
