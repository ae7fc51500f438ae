import { activitySchema, unseenActivitySchema, type Activity, type List } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const activityService = {
  async list(api: Api, cursor?: string): Promise<List<Activity>> {
    const response = await api.get('/activity', { params: { cursor } });
    return readList(activitySchema, response.data);
  },

  async countUnseen(api: Api): Promise<number> {
    const response = await api.get('/activity/unseen');
    return unseenActivitySchema.parse(response.data).count;
  },

  async markSeen(api: Api, until: string): Promise<void> {
    await api.put('/activity/seen', { until });
  },
};
