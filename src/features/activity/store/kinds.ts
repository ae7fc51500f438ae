import { activityMarkSchema } from '@tapri/contract';

import { defineKind } from '@shared/outbox/entry';

export const ACTIVITY_SEEN = defineKind({
  name: 'activity-seen',
  nature: 'mark',
  schema: activityMarkSchema,
  laneOf: () => 'activity',
  subjectOf: () => 'activity',
});
