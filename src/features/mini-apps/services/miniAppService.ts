import { miniAppSchema, type Language, type MiniApp } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const miniAppService = {
  /** Each with its whole address. */
  async list(api: Api, lang: Language): Promise<MiniApp[]> {
    const response = await api.get('/mini-apps', { params: { lang } });
    const { items } = readList(miniAppSchema, response.data);

    return items.map(app => ({ ...app, url: api.getUri({ url: app.url }) }));
  },
};
