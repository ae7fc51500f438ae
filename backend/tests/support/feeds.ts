import { pricesCommand } from '../../src/cli/prices.command';
import { aMember, itemsOf } from './builders';
import { runCommand, withFile } from './cli';

export const LINK = 'https://shop.example/p';

/** A clean feed. Each row is its title, price and barcode. */
export function aFeed(...rows: [string, (number | string)?, string?][]) {
  const lines = rows.map(
    ([title, price = 999, gtin = '']) => `"${title}",${LINK},"${price}",${gtin}`,
  );

  return ['title,link,price,gtin', ...lines, ''].join('\n');
}

/** Imports the text as an operator would, and returns the lines that the command printed. */
export function importFeed(store: string, content: string | Buffer, ...options: string[]) {
  return withFile(content, file =>
    runCommand(pricesCommand, 'import', file, '--store', store, ...options),
  );
}

export async function searchFor(words: string) {
  return itemsOf(await aMember(), `/prices?q=${encodeURIComponent(words)}`);
}
