import { launcherSchema, type Launcher } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const launcherService = {
  async list(api: Api): Promise<Launcher[]> {
    const response = await api.get('/investing/launchers');
    return readList(launcherSchema, response.data).items;
  },
};
