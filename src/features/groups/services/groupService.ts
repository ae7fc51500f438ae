import type { GroupChanges } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const groupService = {
  async change(api: Api, groupId: string, changes: GroupChanges): Promise<void> {
    await api.patch(`/conversations/${groupId}`, changes);
  },

  async add(api: Api, groupId: string, profileIds: string[]): Promise<void> {
    for (const id of profileIds) await api.put(`/conversations/${groupId}/members/${id}`);
  },

  async remove(api: Api, groupId: string, profileId: string): Promise<void> {
    await api.delete(`/conversations/${groupId}/members/${profileId}`);
  },

  async makeAdmin(api: Api, groupId: string, profileId: string): Promise<void> {
    await api.put(`/conversations/${groupId}/admins/${profileId}`);
  },
};
