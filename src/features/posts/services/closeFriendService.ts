import { publicProfileSchema } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const closeFriendService = {
  async listIds(api: Api): Promise<string[]> {
    const response = await api.get('/close-friends');
    return readList(publicProfileSchema, response.data).items.map(friend => friend.id);
  },

  async set(api: Api, friendId: string, isClose: boolean): Promise<void> {
    await api.request({ method: isClose ? 'put' : 'delete', url: `/close-friends/${friendId}` });
  },
};
