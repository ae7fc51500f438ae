import {
  catchUpSchema,
  conversationSchema,
  listOf,
  messageSchema,
  presenceSchema,
  type CatchUp,
  type Conversation,
  type List,
  type Message,
  type Presence,
  type Revisions,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const chatService = {
  async catchUp(api: Api, revisions: Revisions): Promise<CatchUp> {
    const response = await api.post('/catch-up', { revisions });
    return catchUpSchema.parse(response.data);
  },

  async history(api: Api, chatId: string, cursor: string): Promise<List<Message>> {
    const response = await api.get(`/conversations/${chatId}/messages`, { params: { cursor } });
    return listOf(messageSchema).parse(response.data);
  },

  async startDirect(api: Api, profileId: string): Promise<Conversation> {
    const response = await api.post('/conversations', { kind: 'direct', member_ids: [profileId] });
    return conversationSchema.parse(response.data);
  },

  async onlineFriends(api: Api): Promise<Presence[]> {
    const response = await api.get('/presence');
    return listOf(presenceSchema).parse(response.data).items;
  },
};
