import {
  listOf,
  priceResultSchema,
  storeSearchSchema,
  type PriceResult,
  type StoreSearch,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const priceService = {
  async search(api: Api, q: string): Promise<PriceResult[]> {
    const response = await api.get('/prices', { params: { q } });
    return listOf(priceResultSchema).parse(response.data).items;
  },

  async listStores(api: Api): Promise<StoreSearch[]> {
    const response = await api.get('/prices/stores');
    return listOf(storeSearchSchema).parse(response.data).items;
  },
};
