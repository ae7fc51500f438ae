import { isUtf8 } from 'node:buffer';

import { parse, type InfoRecord } from 'csv-parse/sync';
import { sumBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type * as z from 'zod';

import { AS_SAVED, type Header } from './header';

const LONGEST_QUOTED_CELL = 60;
const NO_VALUE = /^(#?n\/a|null|nan)$/i;
const LINE_BREAK = /\r\n|\n|\r/;
const UNDECODABLE = '\uFFFD';

export interface TableRow {
  line: number;
  /** By column name, without the empty ones. */
  cells: Partial<Record<string, string>>;
  /** A stray delimiter has split a cell, so those after it are under the wrong names. */
  hasExtraCells: boolean;
}

/** Visits each row under the header that is not blank. Throws when the file itself is broken. */
export function forEachRow(file: Buffer, header: Header, visit: (row: TableRow) => void): void {
  const isDecoded = isUtf8(file);
  let nextLine = 1;

  function readRow(record: string[], { bytes }: InfoRecord): undefined {
    // The parser's own count takes a Windows line break within a cell for two.
    const line = nextLine;
    nextLine += 1 + sumBy(record, cell => cell.split(LINE_BREAK).length - 1);

    const values = record.map(tidy);
    if (line <= header.line || values.every(value => value === undefined)) return;

    assertReadable(record, line, isDecoded);
    if (
      bytes === file.length &&
      record.length < header.headings.length &&
      !endsWithLineBreak(file)
    ) {
      throw new Error(`The file is cut off in the middle of line ${line}`);
    }

    visit({
      line,
      cells: Object.fromEntries([...header.positions].map(([name, at]) => [name, values[at]])),
      hasExtraCells: values.length > header.headings.length,
    });
  }

  parse(file, { ...AS_SAVED, delimiter: header.delimiter, on_record: readRow });
}

/** A row as the schema reads it, or what is wrong with it in words for the operator. */
export function parseRow<Value>(
  schema: z.ZodType<Value>,
  { line, cells, hasExtraCells }: TableRow,
): { value: Value } | { problem: string } {
  if (hasExtraCells) {
    return {
      problem: `Line ${line}: has more cells than the header. Put quotes round one like "1,299"`,
    };
  }

  const row = schema.safeParse(cells);
  if (row.success) return { value: row.data };

  const problems = row.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    const cell = truncate(cells[column], { length: LONGEST_QUOTED_CELL });

    return cell ? `${column} "${cell}" ${message}` : `${column} ${message}`;
  });

  return { problem: `Line ${line}: ${problems.join('; ')}` };
}

function assertReadable(record: string[], line: number, isDecoded: boolean): void {
  // A sound file may hold this character too, where a store's own page was damaged.
  if (!isDecoded && record.some(cell => cell.includes(UNDECODABLE))) {
    throw new Error(`Line ${line} is not UTF-8. Save the file as "CSV UTF-8"`);
  }
  if (record.some(hasSwallowedRow)) {
    throw new Error(`Line ${line} opens a quote and does not close it`);
  }
}

/** A quote that is left open takes in the rows after it, links and all, as far as the next quote. */
function hasSwallowedRow(cell: string): boolean {
  return cell.startsWith('"') && LINE_BREAK.test(cell) && /[,;|"\t\n]https?:/.test(cell);
}

function endsWithLineBreak(file: Buffer): boolean {
  return LINE_BREAK.test(file.subarray(-2).toString());
}

function tidy(cell: string): string | undefined {
  const text = cell.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();
  if (NO_VALUE.test(text)) return undefined;

  // The parser keeps a cell's quotes when there is a space outside them.
  return text.replace(/^"([^"]*)"$/, '$1') || undefined;
}
