import { idSchema, listOf, messageSchema, type List, type Message } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const starService = {
  async list(api: Api, cursor?: string): Promise<List<Message>> {
    const response = await api.get('/stars', { params: { cursor } });
    return listOf(messageSchema).parse(response.data);
  },

  async ids(api: Api): Promise<string[]> {
    const response = await api.get('/stars/ids');
    return listOf(idSchema).parse(response.data).items;
  },

  async set(api: Api, messageId: string, isStarred: boolean): Promise<void> {
    await api.request({ method: isStarred ? 'put' : 'delete', url: `/stars/${messageId}` });
  },
};
