import { listOf, miniAppSchema, type Language, type MiniApp } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const miniAppService = {
  /** Each with its whole address. */
  async list(api: Api, lang: Language): Promise<MiniApp[]> {
    const response = await api.get('/mini-apps', { params: { lang } });
    const { items } = listOf(miniAppSchema).parse(response.data);

    return items.map(app => ({ ...app, url: api.getUri({ url: app.url }) }));
  },
};
