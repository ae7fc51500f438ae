import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pricesCommand } from '../../src/cli/prices.command';
import { aMember, itemsOf } from './builders';
import { runCommand } from './cli';

export const LINK = 'https://shop.example/p';

/** A clean feed. Each row is its title, price and barcode. */
export function aFeed(...rows: [string, (number | string)?, string?][]) {
  const lines = rows.map(
    ([title, price = 999, gtin = '']) => `"${title}",${LINK},"${price}",${gtin}`,
  );

  return ['title,link,price,gtin', ...lines, ''].join('\n');
}

/** Imports the text as an operator would, and returns the lines that the command printed. */
export async function importFeed(store: string, content: string | Buffer) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tapri-feed-'));
  const file = path.join(folder, 'feed.csv');
  await writeFile(file, content);

  return runCommand(pricesCommand, 'import', file, '--store', store).finally(() =>
    rm(folder, { recursive: true }),
  );
}

export async function searchFor(words: string) {
  return itemsOf(await aMember(), `/prices?q=${encodeURIComponent(words)}`);
}
