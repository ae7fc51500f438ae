import { launcherSchema, listOf, type Launcher } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const launcherService = {
  async list(api: Api): Promise<Launcher[]> {
    const response = await api.get('/investing/launchers');
    return listOf(launcherSchema).parse(response.data).items;
  },
};
