import * as z from 'zod';

import { idSchema, textSchema } from './common';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;

export const WAVEFORM_BARS = 24;
export const WAVEFORM_PEAK = 100;

const waveformSchema = z.array(z.int().min(0).max(WAVEFORM_PEAK)).length(WAVEFORM_BARS);

export const uploadFieldsSchema = z.object({
  name: textSchema.min(1).max(255),
  waveform: z
    .string()
    .transform(levels => levels.split(',').map(Number))
    .pipe(waveformSchema)
    .optional(),
});

export const mediaQuerySchema = z.object({ size: z.literal('small').optional() });

export const attachmentSchema = z.object({
  id: idSchema,
  /** A path on the server. */
  url: z.string().startsWith('/media/'),
  mime: z.string(),
  size_bytes: z.int(),
  name: z.string(),
  /** `file` is whatever the server could not safely read as one of the others. */
  kind: z.enum(['image', 'video', 'audio', 'file']),
  width: z.int().nullable(),
  height: z.int().nullable(),
  duration_s: z.number().nullable(),
  /** How loud it is from start to end. Only a voice note has one. */
  waveform: waveformSchema.nullable(),
});

export type Attachment = z.infer<typeof attachmentSchema>;

export function attachmentIdOf(url: string): string {
  return url.replace(/^\/media\/|\..*$/g, '');
}

/** The version of an image that lists load. */
export function smallVersionOf(url: string): string {
  return `${url}?size=small`;
}
