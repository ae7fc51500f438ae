import {
  heardMessageSchema,
  type List,
  type Message,
  type MessageSearch,
  type SharedFilesQuery,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const searchService = {
  async messages(api: Api, search: MessageSearch, cursor?: string): Promise<List<Message>> {
    const response = await api.get('/messages/search', { params: { ...search, cursor } });
    return readList(heardMessageSchema, response.data);
  },

  async files(api: Api, chatId: string, params: SharedFilesQuery): Promise<List<Message>> {
    const response = await api.get(`/conversations/${chatId}/files`, { params });
    return readList(heardMessageSchema, response.data);
  },
};
