import { tileSchema, type Tile } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const tileService = {
  async list(api: Api): Promise<Tile[]> {
    const response = await api.get('/tiles');
    return readList(tileSchema, response.data).items;
  },
};
