import {
  priceResultSchema,
  storeSearchSchema,
  type PriceResult,
  type StoreSearch,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const priceService = {
  async search(api: Api, q: string): Promise<PriceResult[]> {
    const response = await api.get('/prices', { params: { q } });
    return readList(priceResultSchema, response.data).items;
  },

  async listStores(api: Api): Promise<StoreSearch[]> {
    const response = await api.get('/prices/stores');
    return readList(storeSearchSchema, response.data).items;
  },
};
