import {
  contactMatchSchema,
  friendshipSchema,
  idParamsSchema,
  listOf,
  otherMemberSchema,
  presenceSchema,
  profilePageSchema,
  profileSearchSchema,
  publicProfileSchema,
} from '@tapri/contract';

import type { Route } from '../route';

export const PEOPLE_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/profiles',
    summary: 'Search by handle',
    query: profileSearchSchema,
    answer: listOf(publicProfileSchema),
  },
  {
    method: 'get',
    path: '/profiles/:id',
    summary: 'Read a public profile',
    params: idParamsSchema,
    answer: profilePageSchema,
  },
  {
    method: 'post',
    path: '/contacts/match',
    summary: 'Find members by phone number',
    body: contactMatchSchema,
    answer: listOf(publicProfileSchema),
  },
  {
    method: 'get',
    path: '/invite/:id',
    summary: 'The page that an invite link opens',
    isOpen: true,
    params: idParamsSchema,
    answer: 'text/html',
  },
  {
    method: 'get',
    path: '/presence',
    summary: 'List friends who are online',
    answer: listOf(presenceSchema),
  },
  {
    method: 'get',
    path: '/friendships',
    summary: 'List friends and requests',
    answer: listOf(friendshipSchema),
  },
  {
    method: 'get',
    path: '/friend-suggestions',
    summary: "List the strangers in the caller's groups",
    answer: listOf(publicProfileSchema),
  },
  {
    method: 'post',
    path: '/friendships',
    summary: 'Send a friend request',
    body: otherMemberSchema,
    answer: friendshipSchema,
  },
  {
    method: 'post',
    path: '/friendships/:id/accept',
    summary: 'Accept a friend request',
    params: idParamsSchema,
    answer: friendshipSchema,
  },
  {
    method: 'delete',
    path: '/friendships/:id',
    summary: 'Decline, cancel or unfriend',
    params: idParamsSchema,
  },
  {
    method: 'get',
    path: '/blocks',
    summary: 'List blocked members',
    answer: listOf(publicProfileSchema),
  },
  { method: 'put', path: '/blocks/:profile_id', summary: 'Block', params: otherMemberSchema },
  { method: 'delete', path: '/blocks/:profile_id', summary: 'Unblock', params: otherMemberSchema },
];
