import {
  callFilterSchema,
  callSchema,
  iceServerSchema,
  idParamsSchema,
  listOf,
  unseenCallsSchema,
} from '@tapri/contract';

import { cursorQuerySchema } from '../../src/db/cursor';
import type { Route } from '../route';

export const CALL_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/calls',
    summary: 'List calls',
    query: callFilterSchema.extend(cursorQuerySchema.shape),
    answer: listOf(callSchema),
  },
  {
    method: 'get',
    path: '/calls/unseen',
    summary: 'Count unseen missed calls',
    answer: unseenCallsSchema,
  },
  { method: 'delete', path: '/calls/unseen', summary: 'Mark missed calls as seen' },
  {
    method: 'get',
    path: '/calls/ice-servers',
    summary: 'Get credentials for the relay',
    answer: listOf(iceServerSchema),
  },
  {
    method: 'post',
    path: '/calls/:id/ringing',
    summary: 'Say that this phone is ringing',
    params: idParamsSchema,
    answer: callSchema,
  },
  {
    method: 'post',
    path: '/calls/:id/decline',
    summary: 'Decline a call without a socket',
    params: idParamsSchema,
    answer: callSchema,
  },
];
