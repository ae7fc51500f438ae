import {
  catchUpSchema,
  conversationSchema,
  listOf,
  messageSchema,
  presenceSchema,
  type CatchUp,
  type Conversation,
  type HistoryQuery,
  type List,
  type Message,
  type NewConversation,
  type Presence,
  type Revisions,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const chatService = {
  async catchUp(api: Api, revisions: Revisions): Promise<CatchUp> {
    const response = await api.post('/catch-up', { revisions });
    return catchUpSchema.parse(response.data);
  },

  async history(api: Api, chatId: string, params: HistoryQuery): Promise<List<Message>> {
    const response = await api.get(`/conversations/${chatId}/messages`, { params });
    return listOf(messageSchema).parse(response.data);
  },

  async message(api: Api, id: string): Promise<Message> {
    const response = await api.get(`/messages/${id}`);
    return messageSchema.parse(response.data);
  },

  async start(api: Api, fields: NewConversation): Promise<Conversation> {
    const response = await api.post('/conversations', fields);
    return conversationSchema.parse(response.data);
  },

  async onlineFriends(api: Api): Promise<Presence[]> {
    const response = await api.get('/presence');
    return listOf(presenceSchema).parse(response.data).items;
  },
};
