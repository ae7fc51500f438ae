import {
  CLEARED_AT_HEADER,
  cycleHistorySchema,
  cycleLogSchema,
  idParamsSchema,
  listOf,
  periodSchema,
  sentCheckInSchema,
  sentSymptomsSchema,
  symptomDaySchema,
  vitalEntrySchema,
  vitalsDaySchema,
  vitalsRangeSchema,
} from '@tapri/contract';

import type { Route } from '../route';

export const HEALTH_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/vitals',
    summary: 'List check-ins',
    query: vitalsRangeSchema,
    answer: listOf(vitalEntrySchema),
  },
  {
    method: 'put',
    path: '/vitals/:day',
    summary: 'Save the check-in of a day',
    params: vitalsDaySchema,
    body: sentCheckInSchema,
    answer: vitalEntrySchema,
  },
  {
    method: 'get',
    path: '/cycles',
    summary: 'List periods, with the next one predicted',
    answer: cycleHistorySchema,
  },
  {
    method: 'post',
    path: '/cycles',
    summary: 'Log a period',
    body: periodSchema,
    answer: cycleLogSchema,
  },
  {
    method: 'put',
    path: '/cycles/:id',
    summary: 'Change a period',
    params: idParamsSchema,
    body: periodSchema,
    answer: cycleLogSchema,
  },
  { method: 'delete', path: '/cycles/:id', summary: 'Delete a period', params: idParamsSchema },
  { method: 'delete', path: '/health-data/cycles', summary: 'Delete every period' },
  {
    method: 'delete',
    path: '/health-data',
    summary: `Delete all health data. The ${CLEARED_AT_HEADER} header gives the time`,
  },
  {
    method: 'get',
    path: '/symptoms',
    summary: 'List symptoms by day',
    answer: listOf(symptomDaySchema),
  },
  {
    method: 'put',
    path: '/symptoms/:day',
    summary: "Replace a day's symptoms",
    params: vitalsDaySchema,
    body: sentSymptomsSchema,
  },
];
