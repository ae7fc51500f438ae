import { parse, type Options } from 'csv-parse/sync';
import { snakeCase } from 'es-toolkit';

const DELIMITERS = [',', '\t', ';', '|'];
const REQUIRED_COLUMNS = ['title', 'link', 'price'];
const LAST_HEADER_ROW = 20;
const UNDECODABLE = '\uFFFD';

// Titles hold bare inch marks, and spreadsheets leave off a row's last cells when they are empty.
const AS_SAVED = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
} satisfies Options;

export interface TableRow {
  line: number;
  /** By column name, without the empty ones. */
  cells: Partial<Record<string, string>>;
  /** A stray delimiter has split a cell, so those after it are under the wrong names. */
  hasExtraCells: boolean;
}

interface Header {
  delimiter: string;
  columns: string[];
  rowNumber: number;
}

/** Visits each row under the header that is not blank. Throws when the file itself is broken. */
export function forEachRow(file: Buffer, visit: (row: TableRow) => void): void {
  const { delimiter, columns, rowNumber } = findHeader(file);

  parse(file, {
    ...AS_SAVED,
    delimiter,
    from: rowNumber + 1,
    on_record(record, { lines: line, bytes }) {
      const values = record.map(tidy);
      if (values.every(value => value === '')) return null;

      if (values.some(value => value.includes(UNDECODABLE))) {
        throw new Error(`Line ${line} is not UTF-8. Save the file as "CSV UTF-8"`);
      }
      if (bytes === file.length && values.length < columns.length && !endsWithLineBreak(file)) {
        throw new Error(`The file is cut off in the middle of line ${line}`);
      }

      const cells = columns.map((column, index) => [column, values[index] || undefined] as const);
      visit({
        line,
        cells: Object.fromEntries(cells),
        hasExtraCells: values.length > columns.length,
      });
      return null;
    },
  });
}

/** The header is the first row that names the required columns, and it settles the delimiter. */
function findHeader(file: Buffer): Header {
  const lines = parse(file, {
    ...AS_SAVED,
    quote: false,
    delimiter: '\0\0\0',
    to: LAST_HEADER_ROW,
  });

  for (const [index, [line = '']] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(name => snakeCase(name));
      if (!REQUIRED_COLUMNS.every(required => columns.includes(required))) continue;

      const repeated = columns.find((name, at) => name !== '' && columns.indexOf(name) !== at);
      if (repeated) throw new Error(`Line ${index + 1} names the column "${repeated}" twice`);

      return { delimiter, columns, rowNumber: index + 1 };
    }
  }

  throw new Error(
    `No header names the columns ${REQUIRED_COLUMNS.join(', ')}. A feed is CSV or TSV in UTF-8`,
  );
}

function tidy(cell: string): string {
  return cell.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();
}

function endsWithLineBreak(file: Buffer): boolean {
  return /[\r\n]/.test(file.subarray(-2).toString());
}
