import { idSchema, heardMessageSchema, type List, type Message } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const starService = {
  async list(api: Api, cursor?: string): Promise<List<Message>> {
    const response = await api.get('/stars', { params: { cursor } });
    return readList(heardMessageSchema, response.data);
  },

  async ids(api: Api): Promise<string[]> {
    const response = await api.get('/stars/ids');
    return readList(idSchema, response.data).items;
  },

  async set(api: Api, messageId: string, isStarred: boolean): Promise<void> {
    await api.request({ method: isStarred ? 'put' : 'delete', url: `/stars/${messageId}` });
  },
};
