import {
  callSchema,
  heardConversationSchema,
  iceServerSchema,
  unseenCallsSchema,
  type Call,
  type CallFilter,
  type IceServer,
  type List,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export interface UnseenCalls {
  count: number;
  newest?: Call;
}

export const callService = {
  async list(api: Api, filter: CallFilter, cursor?: string): Promise<List<Call>> {
    const response = await api.get('/calls', { params: { filter, cursor } });
    return readList(callSchema, response.data);
  },

  async readUnseen(api: Api): Promise<UnseenCalls> {
    const response = await api.get('/calls/unseen');
    const { count } = unseenCallsSchema.parse(response.data);
    if (count === 0) return { count };

    const { items } = await callService.list(api, 'missed');
    return { count, newest: items.find(({ direction }) => direction === 'incoming') };
  },

  async markSeen(api: Api): Promise<void> {
    await api.delete('/calls/unseen');
  },

  async iceServers(api: Api): Promise<IceServer[]> {
    const response = await api.get('/calls/ice-servers');
    return readList(iceServerSchema, response.data).items;
  },

  async reportRinging(api: Api, callId: string): Promise<void> {
    await api.post(`/calls/${callId}/ringing`);
  },

  async decline(api: Api, callId: string): Promise<void> {
    await api.post(`/calls/${callId}/decline`);
  },

  /** A call belongs to a chat, so calling a friend for the first time starts one. */
  async chatIdWith(api: Api, friendId: string): Promise<string> {
    const response = await api.post('/conversations', { kind: 'direct', member_ids: [friendId] });
    return heardConversationSchema.parse(response.data).id;
  },
};
