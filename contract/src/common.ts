import * as z from 'zod';

import { refuseAs } from './errors';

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
