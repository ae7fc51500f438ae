import {
  listOf,
  messageSchema,
  type List,
  type Message,
  type SharedFilesQuery,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const searchService = {
  async messages(api: Api, q: string, cursor?: string): Promise<List<Message>> {
    const response = await api.get('/messages/search', { params: { q, cursor } });
    return listOf(messageSchema).parse(response.data);
  },

  async files(api: Api, chatId: string, params: SharedFilesQuery): Promise<List<Message>> {
    const response = await api.get(`/conversations/${chatId}/files`, { params });
    return listOf(messageSchema).parse(response.data);
  },
};
