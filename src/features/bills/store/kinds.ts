import { ledgerEntrySchema, upiIdChangeSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind } from '@shared/outbox/entry';

export const CANCEL = defineKind({
  name: 'cancelEntry',
  nature: 'change',
  schema: z.object({ chatId: z.string(), entry: ledgerEntrySchema }),
  laneOf: ({ chatId }) => chatId,
  subjectOf: ({ entry }) => entry.id,
});

export const SET_UPI_ID = defineKind({
  name: 'setUpiId',
  nature: 'change',
  schema: upiIdChangeSchema.extend({ chatId: z.string() }),
  laneOf: ({ chatId }) => chatId,
  subjectOf: ({ chatId }) => chatId,
});
