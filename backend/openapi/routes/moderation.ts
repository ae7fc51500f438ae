import {
  appealSchema,
  bulletinSchema,
  caseSchema,
  decisionSchema,
  idParamsSchema,
  languageQuerySchema,
  listOf,
  newReportSchema,
  queueSizeSchema,
  reportSchema,
  reviewSchema,
  rulingSchema,
  standingSchema,
  type Verdict,
} from '@tapri/contract';

import { cursorQuerySchema } from '../../src/db/cursor';
import { queueQuerySchema } from '../../src/modules/moderation/queue.service';
import type { Route } from '../route';

const VERDICTS: Record<Verdict, string> = {
  hide: 'Hide what was reported',
  warn: 'Warn its author',
  suspend: 'Suspend its author',
  ban: 'Ban its author',
  dismiss: 'Dismiss a case',
};

export const SAFETY_ROUTES: Route[] = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report a post, comment, message, member or group',
    body: newReportSchema,
    answer: reportSchema,
  },
  {
    method: 'get',
    path: '/me/standing',
    summary: "Get one's sanctions, and the outcomes of one's reports",
    answer: standingSchema,
  },
  { method: 'put', path: '/me/standing/seen', summary: 'Mark them as seen' },
  { method: 'post', path: '/appeals', summary: 'Appeal against a sanction', body: appealSchema },
  {
    method: 'get',
    path: '/bulletins',
    summary: "List the operator's notices",
    query: languageQuerySchema,
    answer: listOf(bulletinSchema),
  },
];

export const MODERATOR_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/reports',
    summary: 'List open cases: urgent ones first, then the oldest',
    query: queueQuerySchema,
    answer: listOf(caseSchema),
  },
  {
    method: 'get',
    path: '/reports/count',
    summary: 'Count the cases and appeals that wait',
    answer: queueSizeSchema,
  },
  ...Object.entries(VERDICTS).map(([verdict, summary]): Route => ({
    method: 'post',
    path: `/reports/:id/${verdict}`,
    summary,
    params: idParamsSchema,
    body: rulingSchema,
  })),
  {
    method: 'get',
    path: '/decisions',
    summary: "List moderators' decisions",
    query: cursorQuerySchema,
    answer: listOf(decisionSchema),
  },
  {
    method: 'get',
    path: '/appeals',
    summary: 'List those with an appeal waiting',
    query: cursorQuerySchema,
    answer: listOf(decisionSchema),
  },
  {
    method: 'post',
    path: '/decisions/:id/undo',
    summary: 'Undo a decision',
    params: idParamsSchema,
    body: reviewSchema,
  },
  {
    method: 'post',
    path: '/decisions/:id/uphold',
    summary: 'Turn down the appeal against it',
    params: idParamsSchema,
    body: reviewSchema,
  },
];
