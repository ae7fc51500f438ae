import { publicProfileSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind } from '@shared/outbox/entry';

export const REQUEST = defineKind({
  name: 'friendRequest',
  nature: 'change',
  schema: z.object({ profile: publicProfileSchema }),
  laneOf: () => 'friends',
  subjectOf: ({ profile }) => profile.id,
});
