import * as z from 'zod';

import { labelSchema } from './common';
import { refuseAs } from './errors';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 12;

export const pollOptionSchema = labelSchema(100, 'invalid_option');

/** The place of the first option that says the same as an earlier one, or -1. */
export function indexOfRepeat(options: string[]): number {
  const plain = options.map(option => option.trim().replace(/\s+/g, ' ').toLowerCase());

  return plain.findIndex((option, index) => option !== '' && plain.indexOf(option) < index);
}

export const pollSchema = z.object({
  kind: z.literal('poll'),
  question: labelSchema(200, 'invalid_question'),
  options: z
    .array(pollOptionSchema)
    .min(MIN_POLL_OPTIONS, refuseAs('invalid_option_count'))
    .max(MAX_POLL_OPTIONS, { ...refuseAs('invalid_option_count'), abort: true })
    .refine(options => indexOfRepeat(options) < 0, refuseAs('repeated_option')),
  /** Whether a member may pick more than one. */
  multiple: z.boolean(),
});

export type Poll = z.infer<typeof pollSchema>;
