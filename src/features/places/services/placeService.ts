import { placeSchema, type Place, type Point } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

// A point is usable without its name, so nobody waits long for one.
const NAMING_TIMEOUT_MS = 3000;

export const placeService = {
  async search(api: Api, q: string, near?: Point): Promise<Place[]> {
    const response = await api.get('/places', { params: { q, lat: near?.lat, lng: near?.lng } });
    return readList(placeSchema, response.data).items;
  },

  async nearest(api: Api, { lat, lng }: Point): Promise<Place> {
    const response = await api.get('/places/nearest', {
      params: { lat, lng },
      timeout: NAMING_TIMEOUT_MS,
    });
    return placeSchema.parse(response.data);
  },
};
