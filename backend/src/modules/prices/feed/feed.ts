import { truncate } from 'es-toolkit/compat';

import type { NewOffer } from '../catalogue.service';
import { feedRowSchema, isOutOfStock, toOffer } from './row';
import { forEachRow, type TableRow } from './table';

const PROGRESS_EVERY = 10_000;
const LONGEST_QUOTED_CELL = 60;

export interface Feed {
  offers: NewOffer[];
  outOfStockCount: number;
  badRowCount: number;
  badBarcodeCount: number;
}

/** Reads a store's feed, and reports its progress and each bad row as it goes. */
export function readFeed(file: Buffer, report: (line: string) => void): Feed {
  const feed: Feed = { offers: [], outOfStockCount: 0, badRowCount: 0, badBarcodeCount: 0 };
  let rowCount = 0;

  forEachRow(file, row => {
    if (++rowCount % PROGRESS_EVERY === 0) report(`Read ${rowCount} rows`);

    if (isOutOfStock(row.cells.availability)) {
      feed.outOfStockCount++;
      return;
    }

    const outcome = readRow(row);
    if ('problem' in outcome) {
      feed.badRowCount++;
      report(`Line ${row.line}: ${outcome.problem}`);
      return;
    }

    if (row.cells.gtin && !outcome.gtin) feed.badBarcodeCount++;
    feed.offers.push(outcome);
  });

  if (rowCount === 0) throw new Error('The file has no rows under its header');
  if (feed.offers.length === 0 && feed.badRowCount > 0) throw new Error('No row can be used');

  return feed;
}

function readRow({ cells, hasExtraCells }: TableRow): NewOffer | { problem: string } {
  if (hasExtraCells) {
    return { problem: 'has more cells than the header. Put quotes round one like "1,299"' };
  }

  const row = feedRowSchema.safeParse(cells);
  if (row.success) return toOffer(row.data);

  const problems = row.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    const cell = truncate(cells[column], { length: LONGEST_QUOTED_CELL });

    return cell ? `${column} "${cell}" ${message}` : `${column} ${message}`;
  });

  return { problem: problems.join('; ') };
}
