import { idSchema, timeSchema } from '@tapri/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';

/** A place in a list that runs newest first. The id orders rows that share a time. */
export type Cursor = [time: string, id: string];

export const cursorQuerySchema = z.object({
  cursor: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(z.tuple([timeSchema, idSchema]))
    .optional(),
});

export function toCursor(time: string, id: string): string {
  return `${time}_${id}`;
}

export function olderThan(cursor: Cursor | undefined, time: Column, id: Column): SQL | undefined {
  return cursor && sql`(${time}, ${id}) < (${cursor[0]}, ${cursor[1]})`;
}
