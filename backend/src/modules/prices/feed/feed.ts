import { findHeader } from '../../../csv/header';
import { forEachRow, parseRow } from '../../../csv/rows';
import type { NewOffer } from '../catalogue.service';
import { STORE_SEARCHES } from '../prices.data';
import { feedColumns, type NamedColumns } from './columns';
import { feedRowSchema, isOutOfStock, toOffer } from './row';

const PROGRESS_EVERY = 10_000;

export interface FeedOptions {
  store: string;
  column?: NamedColumns;
}

export interface Feed {
  offers: NewOffer[];
  outOfStockCount: number;
  badRowCount: number;
  badBarcodeCount: number;
}

/** Reads a store's feed, and reports its progress and each bad row as it goes. */
export function readFeed(
  file: Buffer,
  { store, column = {} }: FeedOptions,
  report: (line: string) => void,
): Feed {
  const feed: Feed = { offers: [], outOfStockCount: 0, badRowCount: 0, badBarcodeCount: 0 };
  const header = findHeader(file, feedColumns(column));
  const site = siteOf(store);
  let rowCount = 0;

  forEachRow(file, header, row => {
    if (++rowCount % PROGRESS_EVERY === 0) report(`Read ${rowCount} rows`);

    if (isOutOfStock(row.cells.availability)) {
      feed.outOfStockCount++;
      return;
    }

    const link = row.cells.link?.replace(/^\/(?!\/)/, `${site}/`);
    const outcome = parseRow(feedRowSchema, { ...row, cells: { ...row.cells, link } });
    if ('problem' in outcome) {
      feed.badRowCount++;
      report(outcome.problem);
      return;
    }

    const offer = toOffer(outcome.value);
    if (row.cells.gtin && !offer.gtin) feed.badBarcodeCount++;
    feed.offers.push(offer);
  });

  if (rowCount === 0) throw new Error('The file has no rows under its header');
  if (feed.offers.length === 0 && feed.badRowCount > 0) throw new Error('No row can be used');

  return feed;
}

/** The site to which a well-known store's links belong when they start with a slash. */
function siteOf(store: string): string {
  const known = STORE_SEARCHES.find(each => each.store.toLowerCase() === store.toLowerCase());

  return known ? new URL(known.url_template).origin : '';
}
