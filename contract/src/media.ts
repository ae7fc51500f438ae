import * as z from 'zod';

import { idSchema, textSchema } from './common';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
/** A file that is larger than this can go in parts of this size, so that its upload resumes. */
export const UPLOAD_PART_BYTES = 1024 * 1024;

/** A picture that comes this long after the last of its album starts a new one. */
export const ALBUM_GAP_MINUTES = 10;

export const WAVEFORM_BARS = 24;
export const WAVEFORM_PEAK = 100;

const MIN_SHORT_SIDE = 1000;
const CONTROLS = /[\p{Cc}\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]/gu;

const waveformSchema = z.array(z.int().min(0).max(WAVEFORM_PEAK)).length(WAVEFORM_BARS);

/** Without the line breaks and changes of direction that could disguise its extension. */
export function plainFileName(name: string): string {
  return name.replace(CONTROLS, '').trim();
}

export const uploadFieldsSchema = z.object({
  name: textSchema.overwrite(plainFileName).min(1).max(255),
  /** Keeps every pixel of a picture. */
  original: z.stringbool().optional(),
  album_id: idSchema.optional(),
  /** Names an upload whose parts have all arrived, in place of `file`. */
  upload_id: idSchema.optional(),
  waveform: z
    .string()
    .transform(levels => levels.split(',').map(Number))
    .pipe(waveformSchema)
    .optional(),
});

export const newUploadSchema = z.object({ size_bytes: z.int().positive() });
export const uploadPartParamsSchema = z.object({
  id: idSchema,
  offset: z.coerce.number().int().min(0).max(MAX_FILE_BYTES).multipleOf(UPLOAD_PART_BYTES),
});
export const uploadProgressSchema = z.object({ received_bytes: z.int() });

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
  /** A ThumbHash of the small version, in base64. A video has one only if it has a poster. */
  placeholder: z.string().nullish(),
  /** Shared by the pictures that were sent together. */
  album_id: idSchema.nullish(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export interface Dimensions {
  width: number;
  height: number;
}

export function attachmentIdOf(url: string): string {
  return url.replace(/^\/media\/|\..*$/g, '');
}

export function hasSmallVersion({ kind, placeholder }: Attachment): boolean {
  return kind === 'image' || Boolean(placeholder);
}

/** What lists load: a small copy of an image, or a video's poster. */
export function smallVersionOf(url: string): string {
  return `${url}?size=small`;
}

/** Limits a picture's area and not its long side, so that a long screenshot stays readable. */
export function shrinkToArea({ width, height }: Dimensions, pixels: number): Dimensions {
  const toArea = Math.sqrt(pixels / (width * height));
  const toShortSide = MIN_SHORT_SIDE / Math.min(width, height);
  const scale = Math.min(1, Math.max(toArea, toShortSide));

  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
