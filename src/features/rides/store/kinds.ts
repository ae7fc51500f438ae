import { fareReportSchema } from '@tapri/contract';

import { defineKind } from '@shared/outbox/entry';

export const FARE_REPORT = defineKind({
  name: 'fare-report',
  nature: 'change',
  schema: fareReportSchema,
  laneOf: () => 'fare-reports',
  subjectOf: ({ city, provider, vehicle }) => [city, provider, vehicle].join(),
});
