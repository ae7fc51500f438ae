import {
  friendshipSchema,
  publicProfileSchema,
  type Friendship,
  type PublicProfile,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const friendService = {
  async list(api: Api): Promise<Friendship[]> {
    const response = await api.get('/friendships');
    return readList(friendshipSchema, response.data).items;
  },

  async listSuggestions(api: Api): Promise<PublicProfile[]> {
    const response = await api.get('/friend-suggestions');
    return readList(publicProfileSchema, response.data).items;
  },

  async listBlocked(api: Api): Promise<PublicProfile[]> {
    const response = await api.get('/blocks');
    return readList(publicProfileSchema, response.data).items;
  },

  async request(api: Api, profile_id: string): Promise<void> {
    await api.post('/friendships', { profile_id });
  },

  async accept(api: Api, friendshipId: string): Promise<void> {
    await api.post(`/friendships/${friendshipId}/accept`);
  },

  async end(api: Api, friendshipId: string): Promise<void> {
    await api.delete(`/friendships/${friendshipId}`);
  },

  async block(api: Api, profileId: string): Promise<void> {
    await api.put(`/blocks/${profileId}`);
  },

  async unblock(api: Api, profileId: string): Promise<void> {
    await api.delete(`/blocks/${profileId}`);
  },
};
