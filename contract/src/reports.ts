import * as z from 'zod';

import { growingEnum, idSchema, textSchema } from './common';
import { refuseAs } from './errors';

const MAX_REASON_LENGTH = 500;

/** The reasons that the app offers. A report carries the English, so that like reports add up. */
export const REPORT_REASONS = {
  childSafety: 'Child safety',
  selfHarm: 'Suicide or self-harm',
  harassment: 'Bullying or harassment',
  hate: 'Hate or violence',
  sexual: 'Nudity or sexual content',
  scam: 'Scam or fraud',
  impersonation: 'Posing as someone else',
  spam: 'Spam',
  other: 'Something else',
} as const;

export const reasonSchema = textSchema
  .min(1, refuseAs('invalid_reason'))
  .max(MAX_REASON_LENGTH, refuseAs('invalid_reason'));

/** What can be hidden. A member or a group can only be reported. */
export const contentTypeSchema = z.enum(['post', 'message', 'comment']);
export const targetTypeSchema = z.enum([...contentTypeSchema.options, 'profile', 'group']);

export const reportTargetSchema = z.object({ target_type: targetTypeSchema, target_id: idSchema });

export const newReportSchema = reportTargetSchema.extend({
  reason: reasonSchema,
  /** Also shows the moderator the five messages before it, or the chat's last five. */
  include_context: z.boolean().optional(),
  /** Also blocks its author, or leaves and blocks the group. */
  block: z.boolean().optional(),
});

export const reportSchema = reportTargetSchema.extend({
  id: idSchema,
  reporter_id: idSchema,
  reason: z.string(),
  /** `actioned` means that its author was warned, suspended or banned, and nothing was hidden. */
  status: growingEnum(['open', 'hidden', 'dismissed'], 'actioned'),
});

export type ContentType = z.infer<typeof contentTypeSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;

export function isContent(type: string | null): type is ContentType {
  return contentTypeSchema.safeParse(type).success;
}
