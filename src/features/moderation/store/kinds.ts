import { emptySchema, newReportSchema } from '@tapri/contract';

import { defineKind } from '@shared/outbox/entry';

const laneOf = (): string => 'reports';

export const REPORT = defineKind({
  name: 'report',
  nature: 'change',
  schema: newReportSchema,
  laneOf,
});

export const STANDING_SEEN = defineKind({
  name: 'standing-seen',
  nature: 'mark',
  schema: emptySchema,
  laneOf,
  subjectOf: laneOf,
});
