import { groupChangesSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind } from '@shared/outbox/entry';

/** An entry's file becomes the group's photo. Changing the photo again cancels one that waits. */
export const CHANGE_GROUP = defineKind({
  name: 'changeGroup',
  nature: 'change',
  schema: z.object({ chatId: z.string(), changes: groupChangesSchema }),
  laneOf: ({ chatId }) => chatId,
  cancels({ payload, files }, waiting) {
    const changesPhoto = files.length > 0 || payload.changes.avatar_id === null;

    return changesPhoto && waiting.files.length > 0 && waiting.payload.chatId === payload.chatId;
  },
});
