import { parse, type Options } from 'csv-parse/sync';
import { maxBy, snakeCase } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

const DELIMITERS = [',', '\t', ';', '|'];
const LAST_HEADER_LINE = 20;
const LONGEST_QUOTED_HEADER = 300;
const NOT_TEXT = /[\uFFFD\0]/;

// Titles hold bare inch marks, and spreadsheets leave off a row's last cells when they are empty.
export const AS_SAVED = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
} satisfies Options;

export interface Column {
  name: string;
  /** What a file may call it. The first one that the file has is read. */
  headings: string[];
  isNeeded?: boolean;
}

export interface Header {
  line: number;
  delimiter: string;
  headings: string[];
  /** Where each of the columns that the file has stands, by name. */
  positions: Map<string, number>;
}

/** The header is the line that names the most columns, and it settles the delimiter. */
export function findHeader(file: Buffer, columns: Column[]): Header {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(file, { ...AS_SAVED, delimiter, quote: false, to: LAST_HEADER_LINE }).map(
      (cells, index) => {
        const headings = cells.map(cell => cell.replaceAll('"', '').trim());

        return { line: index + 1, delimiter, headings, positions: positionsOf(columns, headings) };
      },
    ),
  ).filter(({ headings }) => headings.filter(Boolean).length > 1);

  const header = maxBy(candidates, ({ positions }) => positions.size);
  const missing = columns.filter(({ name, isNeeded }) => isNeeded && !header?.positions.has(name));
  const wanted = missing.map(({ headings }) => headings[0]).join(', ');

  if (!header || (missing.length > 0 && NOT_TEXT.test(header.headings.join()))) {
    throw new Error(`No header names the columns ${wanted}. Give CSV or TSV in UTF-8`);
  }
  if (missing.length > 0) {
    const found = header.headings.filter(Boolean).join(', ');
    const quoted = truncate(found, { length: LONGEST_QUOTED_HEADER });

    throw new Error(`Columns missing: ${wanted}. Found on line ${header.line}: ${quoted}`);
  }

  assertNoRepeats(header);
  return header;
}

function positionsOf(columns: Column[], headings: string[]): Map<string, number> {
  const written = headings.map(heading => snakeCase(heading));

  return new Map(
    columns.flatMap(column => {
      const position = column.headings
        .map(heading => written.indexOf(snakeCase(heading)))
        .find(at => at >= 0);

      return position === undefined ? [] : [[column.name, position] as const];
    }),
  );
}

function assertNoRepeats({ line, headings, positions }: Header): void {
  const written = headings.map(heading => snakeCase(heading));
  const read = [...positions.values()];
  const repeated = written.find((name, at) => read.includes(at) && written.lastIndexOf(name) > at);

  if (repeated) throw new Error(`Line ${line} names the column "${repeated}" twice`);
}
