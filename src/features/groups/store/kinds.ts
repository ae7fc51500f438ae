import { groupChangesSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind } from '@shared/outbox/entry';

/** An entry's file becomes the group's photo. */
export const CHANGE_GROUP = defineKind({
  name: 'changeGroup',
  nature: 'change',
  schema: z.object({ chatId: z.string(), changes: groupChangesSchema }),
  laneOf: ({ chatId }) => chatId,
});
