import * as z from 'zod';

import { idSchema, timeSchema } from './common';
import { attachmentSchema } from './media';
import { publicProfileSchema } from './profiles';
import { reasonSchema, reportSchema, reportTargetSchema, targetTypeSchema } from './reports';

export const MAX_SUSPENSION_DAYS = 365;
const DEFAULT_SUSPENSION_DAYS = 7;

/** What a member is told when no reason of a moderator's is at hand. */
export const GENERAL_REASON = "It breaks Tapri's terms";
export const DISMISSAL_REASON = 'It breaks no rule';

/** The decisions that go against a member, who is told why and may appeal. */
export const sanctionKindSchema = z.enum(['hide', 'warn', 'suspend', 'ban']);
export const verdictSchema = z.enum([...sanctionKindSchema.options, 'dismiss']);

export const rulingSchema = z.object({
  /** The author reads it. It defaults to what the case was reported for. */
  reason: reasonSchema.optional(),
  days: z.int().min(1).max(MAX_SUSPENSION_DAYS).default(DEFAULT_SUSPENSION_DAYS),
  /** Whether a warning, a suspension or a ban also hides what was reported. */
  hide: z.boolean().default(true),
});

export const reviewSchema = z.object({ reason: reasonSchema });
export const appealSchema = reviewSchema.extend({ sanction_id: idSchema });

export const contextLineSchema = z.object({ by_author: z.boolean(), text: z.string() });

/** What the reports on one target hold. It names no reporter. */
const evidenceSchema = z.object({
  /** Each wording that was reported, oldest first. */
  texts: z.array(z.string()),
  files: z.array(attachmentSchema),
  context: z.array(contextLineSchema),
  reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  reporter_count: z.int(),
});

/** All the open reports on one target, as a moderator sees them. */
export const caseSchema = reportTargetSchema.extend({
  ...evidenceSchema.shape,
  /** The id and time of the first report. */
  id: idSchema,
  created_at: timeSchema,
  /** It was reported for child safety or self-harm. */
  is_urgent: z.boolean(),
  /** For a group, its longest-standing admin. */
  author: publicProfileSchema,
  /** The sanctions that stand against the author. */
  record: z.array(z.object({ kind: sanctionKindSchema, count: z.int() })),
});

export const queueSizeSchema = z.object({ cases: z.int(), appeals: z.int() });

export const sanctionSchema = z.object({
  id: idSchema,
  kind: sanctionKindSchema,
  target_type: targetTypeSchema.nullable(),
  /** The words that were hidden. */
  excerpt: z.string().nullable(),
  reason: z.string(),
  created_at: timeSchema,
  /** When a suspension ends. */
  ends_at: timeSchema.nullable(),
  undone_at: timeSchema.nullable(),
  appeal: z.string().nullable(),
  /** Why it was undone, or why it was upheld against the appeal. */
  answer: z.string().nullable(),
});

/** A past verdict, as a moderator sees it. */
export const decisionSchema = sanctionSchema.extend({
  ...evidenceSchema.shape,
  kind: verdictSchema,
  target_id: idSchema.nullable(),
  author: publicProfileSchema,
  moderator_name: z.string().nullable(),
});

const ownReportSchema = reportSchema.omit({ reporter_id: true }).extend({ created_at: timeSchema });

/** What moderation has to tell one member: their latest sanctions and reports. */
export const standingSchema = z.object({
  /** The suspension or ban that is in force. */
  suspension: sanctionSchema.nullable(),
  sanctions: z.array(sanctionSchema),
  reports: z.array(ownReportSchema),
  unseen_count: z.int(),
});

/** A line from the operator, on every member's Home. */
export const bulletinSchema = z.object({ id: idSchema, text: z.string() });

export type Verdict = z.infer<typeof verdictSchema>;
export type Ruling = z.infer<typeof rulingSchema>;
export type Appeal = z.infer<typeof appealSchema>;
export type ContextLine = z.infer<typeof contextLineSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Case = z.infer<typeof caseSchema>;
export type QueueSize = z.infer<typeof queueSizeSchema>;
export type Sanction = z.infer<typeof sanctionSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type OwnReport = z.infer<typeof ownReportSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type Bulletin = z.infer<typeof bulletinSchema>;
