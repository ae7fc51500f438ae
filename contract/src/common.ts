import * as z from 'zod';

import { refuseAs, type ErrorCode } from './errors';

export const idSchema = z.uuid().toLowerCase();

/** UTC with milliseconds. One fixed width means that times also sort as strings. */
export const timeSchema = z.iso.datetime({ precision: 3 }).refine(hasRealYear);
export const daySchema = z.iso.date().refine(hasRealYear);

// ISO 8601 has a year zero, and PostgreSQL does not.
function hasRealYear(date: string): boolean {
  return !date.startsWith('0000');
}

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Text that a member typed. PostgreSQL can store neither a NUL nor half a surrogate pair. */
export const textSchema = z
  .string()
  .trim()
  .refine(
    text => !text.includes('\0') && !LONE_SURROGATE.test(text),
    refuseAs('invalid_characters'),
  );

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// The last is Braille's blank cell, which Unicode counts as a symbol.
const BLANKS = /[\s\p{Cc}\u2800]+/gu;

/** A name or a title: one line, which cannot reverse the words that are shown after it. */
export const lineSchema = textSchema.overwrite(line =>
  line.replace(DIRECTION_MARKS, '').replace(BLANKS, ' ').trim(),
);

/** A line that is neither blank nor too long, and is refused as `code` otherwise. */
export function labelSchema(maxLength: number, code: ErrorCode): z.ZodString {
  return lineSchema.min(1, refuseAs(code)).max(maxLength, refuseAs(code));
}

/** Drops the marks that take no room, such as those around a number copied from Contacts. */
export function withoutUnseen(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').trim();
}

/** One of some words, to which a newer server may add. An unknown one is read as the last. */
export function growingEnum<const Word extends string>(known: Word[], last: Word): z.ZodType<Word> {
  const words = [...known, last];

  return z.enum(words).catch(last).meta({ type: 'string', enum: words });
}

export const emptySchema = z.object({});
export const idParamsSchema = z.object({ id: idSchema });
export const clientIdSchema = z.object({ client_id: idSchema });

export interface List<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
