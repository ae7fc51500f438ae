import * as z from 'zod';

/** For a field that may be left empty, in which case its value is undefined. */
export function blankOr<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform(typed => typed.trim() || undefined)
    .pipe(schema.optional());
}
