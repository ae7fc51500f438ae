import * as z from 'zod';

import { idSchema, textSchema, timeSchema } from './common';
import { refuseAs } from './errors';
import { attachmentSchema } from './media';
import { publicProfileSchema } from './profiles';

const MAX_REASON_LENGTH = 500;

const reportTargetSchema = z.object({
  target_type: z.enum(['post', 'message', 'comment']),
  target_id: idSchema,
});

export const newReportSchema = reportTargetSchema.extend({
  reason: textSchema
    .min(1, refuseAs('invalid_reason'))
    .max(MAX_REASON_LENGTH, refuseAs('invalid_reason')),
});

export const reportSchema = newReportSchema.extend({
  id: idSchema,
  reporter_id: idSchema,
  status: z.enum(['open', 'hidden', 'dismissed']),
});

/** All the open reports on one target, as a moderator sees them. It names no reporter. */
export const caseSchema = reportTargetSchema.extend({
  /** The id and time of the first report. */
  id: idSchema,
  created_at: timeSchema,
  author: publicProfileSchema,
  /** Each wording that was reported, oldest first. */
  texts: z.array(z.string()),
  files: z.array(attachmentSchema),
  reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  reporter_count: z.int(),
});

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Case = z.infer<typeof caseSchema>;
