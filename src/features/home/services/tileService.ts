import { listOf, tileSchema, type Tile } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const tileService = {
  async list(api: Api): Promise<Tile[]> {
    const response = await api.get('/tiles');
    return listOf(tileSchema).parse(response.data).items;
  },
};
