import { idSchema, timeSchema } from '@tapri/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';

/** A place in a list that runs newest first. The id orders rows that share a time. */
export type Cursor = [time: string, id: string];

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const BEFORE_THE_FIRST: Cursor = ['infinity', HIGHEST_ID];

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

/** The same in a prepared query, which then takes `placeholdersOf` a cursor. */
export function olderThanPlaceholder(time: Column, id: Column): SQL {
  // The sub-selects hide the values, so one plan serves every page.
  return sql`(${time}, ${id}) < (
    (select ${sql.placeholder('cursorTime')}::timestamptz), (select ${sql.placeholder('cursorId')}::uuid))`;
}

export function placeholdersOf([cursorTime, cursorId] = BEFORE_THE_FIRST): Record<string, string> {
  return { cursorTime, cursorId };
}
