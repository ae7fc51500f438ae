import {
  awaitingApprovalSchema,
  conversationSchema,
  groupInviteSchema,
  groupMemberSchema,
  idParamsSchema,
  invitedGroupSchema,
  inviteParamsSchema,
  inviteSettingsSchema,
  listOf,
  publicProfileSchema,
} from '@tapri/contract';

import type { Route } from '../route';

const LINK = { path: '/conversations/:id/invite', params: idParamsSchema };

export const GROUP_INVITE_ROUTES: Route[] = [
  { ...LINK, method: 'get', summary: "Read a group's link", answer: groupInviteSchema },
  { ...LINK, method: 'post', summary: "Make or replace a group's link", answer: groupInviteSchema },
  {
    ...LINK,
    method: 'patch',
    summary: 'Choose whether an admin approves each joiner',
    body: inviteSettingsSchema,
    answer: groupInviteSchema,
  },
  { ...LINK, method: 'delete', summary: "Turn off a group's link" },
  {
    method: 'get',
    path: '/conversations/:id/join-requests',
    summary: 'List who has asked to join. Adding one of them approves it',
    params: idParamsSchema,
    answer: listOf(publicProfileSchema),
  },
  {
    method: 'delete',
    path: '/conversations/:id/join-requests/:profile_id',
    summary: 'Decline a request to join',
    params: groupMemberSchema,
  },
  {
    method: 'get',
    path: '/join/:code',
    summary: "The page of a group's link",
    isOpen: true,
    params: inviteParamsSchema,
    answer: 'text/html',
  },
  {
    method: 'get',
    path: '/group-invites/:code',
    summary: "See a link's group",
    params: inviteParamsSchema,
    answer: invitedGroupSchema,
  },
  {
    method: 'post',
    path: '/group-invites/:code/join',
    summary: "Join a link's group. Where an admin has to approve, the status is 202",
    params: inviteParamsSchema,
    answer: conversationSchema.or(awaitingApprovalSchema),
  },
];
