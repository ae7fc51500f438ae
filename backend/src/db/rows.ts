import type { List } from '@tapri/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';

import { Refusal } from '../errors';
import { databaseErrorIn } from './failures';

const FOREIGN_KEY_VIOLATION = '23503';

/** A row that the access rules hide is refused exactly like one that does not exist. */
export function firstOrNotFound<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal('not_found');

  return row;
}

export function wholeList<Row>(items: Row[]): List<Row> {
  return { items, next_cursor: null };
}

/** Makes a page of rows that were selected with a limit of `size + 1`. */
export function pageOf<Row>(rows: Row[], size: number, cursorOf: (row: Row) => string): List<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);

  return { items, next_cursor: last && rows.length > size ? cursorOf(last) : null };
}

export function violates(error: unknown, constraint: string): boolean {
  return databaseErrorIn(error)?.constraint === constraint;
}

export function breaksForeignKey(error: unknown): boolean {
  return databaseErrorIn(error)?.code === FOREIGN_KEY_VIOLATION;
}

/** Like `inArray`, but with one parameter however long the list is. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The same for ids in a prepared query. The sub-select hides their number, so one plan serves all. */
export function isAnyOfPlaceholder(column: Column, name: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(name)}::uuid[])::uuid[])`;
}
