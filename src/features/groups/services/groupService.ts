import type { Api } from '@shared/services/api';

export const groupService = {
  async rename(api: Api, groupId: string, title: string): Promise<void> {
    await api.patch(`/conversations/${groupId}`, { title });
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
