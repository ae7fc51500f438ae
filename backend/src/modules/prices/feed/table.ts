import { parse, type InfoRecord, type Options } from 'csv-parse/sync';
import { snakeCase, sumBy } from 'es-toolkit';

const DELIMITERS = [',', '\t', ';', '|'];
const REQUIRED_COLUMNS = ['title', 'link', 'price'];
const LAST_HEADER_LINE = 20;
const LINE_BREAK = /\r\n|\n|\r/;
const UNDECODABLE = '\uFFFD';

// Titles hold bare inch marks, and spreadsheets leave off a row's last cells when they are empty.
const AS_SAVED = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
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
  line: number;
  delimiter: string;
  columns: string[];
}

/** Visits each row under the header that is not blank. Throws when the file itself is broken. */
export function forEachRow(file: Buffer, visit: (row: TableRow) => void): void {
  const header = findHeader(file);
  let nextLine = 1;

  function readRow(record: string[], { bytes }: InfoRecord): undefined {
    // The parser's own count takes a Windows line break within a cell for two.
    const line = nextLine;
    nextLine += 1 + sumBy(record, cell => cell.split(LINE_BREAK).length - 1);

    const values = record.map(tidy);
    if (line <= header.line || values.every(value => value === undefined)) return;

    assertReadable(record, line);
    if (
      bytes === file.length &&
      record.length < header.columns.length &&
      !endsWithLineBreak(file)
    ) {
      throw new Error(`The file is cut off in the middle of line ${line}`);
    }

    visit({
      line,
      cells: Object.fromEntries(header.columns.map((column, index) => [column, values[index]])),
      hasExtraCells: values.length > header.columns.length,
    });
  }

  parse(file, { ...AS_SAVED, delimiter: header.delimiter, on_record: readRow });
}

/** The header is the line that names the required columns, and it settles the delimiter. */
function findHeader(file: Buffer): Header {
  for (const delimiter of DELIMITERS) {
    const lines = parse(file, { ...AS_SAVED, delimiter, quote: false, to: LAST_HEADER_LINE });

    for (const [index, names] of lines.entries()) {
      const columns = names.map(name => snakeCase(name));
      if (!REQUIRED_COLUMNS.every(required => columns.includes(required))) continue;

      const repeated = columns.find((name, at) => name !== '' && columns.indexOf(name) !== at);
      if (repeated) throw new Error(`Line ${index + 1} names the column "${repeated}" twice`);

      return { line: index + 1, delimiter, columns };
    }
  }

  throw new Error(
    `No header names the columns ${REQUIRED_COLUMNS.join(', ')}. A feed is CSV or TSV in UTF-8`,
  );
}

function assertReadable(record: string[], line: number): void {
  if (record.some(cell => cell.includes(UNDECODABLE))) {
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

  // The parser keeps a cell's quotes when there is a space outside them.
  return text.replace(/^"([^"]*)"$/, '$1') || undefined;
}
