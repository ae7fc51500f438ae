import {
  groupInviteSchema,
  invitedGroupSchema,
  publicProfileSchema,
  type GroupInvite,
  type InvitedGroup,
  type PublicProfile,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const linkService = {
  async get(api: Api, groupId: string): Promise<GroupInvite> {
    const response = await api.get(`/conversations/${groupId}/invite`);
    return groupInviteSchema.parse(response.data);
  },

  async replace(api: Api, groupId: string): Promise<GroupInvite> {
    const response = await api.post(`/conversations/${groupId}/invite`);
    return groupInviteSchema.parse(response.data);
  },

  async setApproval(api: Api, groupId: string, needs_approval: boolean): Promise<GroupInvite> {
    const response = await api.patch(`/conversations/${groupId}/invite`, { needs_approval });
    return groupInviteSchema.parse(response.data);
  },

  async turnOff(api: Api, groupId: string): Promise<null> {
    await api.delete(`/conversations/${groupId}/invite`);
    return null;
  },

  async listAskers(api: Api, groupId: string): Promise<PublicProfile[]> {
    const response = await api.get(`/conversations/${groupId}/join-requests`);
    return readList(publicProfileSchema, response.data).items;
  },

  async decline(api: Api, groupId: string, profileId: string): Promise<void> {
    await api.delete(`/conversations/${groupId}/join-requests/${profileId}`);
  },

  async preview(api: Api, code: string): Promise<InvitedGroup> {
    const response = await api.get(`/group-invites/${code}`);
    return invitedGroupSchema.parse(response.data);
  },

  async join(api: Api, code: string): Promise<void> {
    await api.post(`/group-invites/${code}/join`);
  },
};
