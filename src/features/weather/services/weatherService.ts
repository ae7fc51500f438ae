import { weatherSchema, type Point, type Weather } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const weatherService = {
  async at(api: Api, { lat, lng }: Point): Promise<Weather> {
    const response = await api.get('/weather', { params: { lat, lng } });
    return weatherSchema.parse(response.data);
  },
};
