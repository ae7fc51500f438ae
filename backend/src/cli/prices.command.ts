import { readFile, stat } from 'node:fs/promises';

import { Command } from 'commander';
import { count, max } from 'drizzle-orm';

import { reasonOf } from '../exit';
import { isStore, replaceOffers } from '../modules/prices/catalogue.service';
import { readFeed, type Feed } from '../modules/prices/feed/feed';
import { offers } from '../modules/prices/prices.tables';
import { parseName, parsePath } from './arguments';
import type { Operator, WithOwner } from './withOwner';

const MAX_FEED_MEGABYTES = 500;

export function pricesCommand(withOwner: WithOwner): Command {
  const command = new Command('prices').description("change Price Scout's offers");

  command
    .command('import')
    .description("replace a store's offers with those in its product feed")
    .argument('<file>', 'CSV or TSV with the columns title, link and price', parsePath)
    .requiredOption('--store <name>', "the store's name as members see it", parseName)
    .action((file: string, { store }: { store: string }) =>
      withOwner(operator => importFeed(operator, store, file)),
    );

  command
    .command('list')
    .description('show each store, its number of offers and when they were imported')
    .action(() =>
      withOwner(async ({ db, print }) => {
        const stores = await db
          .select({ name: offers.store, size: count(), checkedAt: max(offers.checked_at) })
          .from(offers)
          .groupBy(offers.store)
          .orderBy(offers.store);

        for (const { name, size, checkedAt } of stores) print([name, size, checkedAt].join('\t'));
      }),
    );

  command
    .command('remove')
    .description("remove all of a store's offers")
    .argument('<store>', "the store's name", parseName)
    .action((store: string) =>
      withOwner(async ({ db }) => {
        const size = await db.$count(offers, isStore(store));
        if (size === 0) throw new Error(`There is no store "${store}".`);

        await replaceOffers(db, store, []);
      }),
    );

  return command;
}

async function importFeed({ db, print }: Operator, store: string, file: string): Promise<void> {
  const feed = await readFeedFile(file, print).catch((error: unknown) => {
    throw new Error(`${reasonOf(error)}. Nothing was changed.`);
  });
  const total = feed.offers.length;

  await replaceOffers(db, store, feed.offers, saved => print(`Saved ${saved} of ${total}`));

  if (feed.badBarcodeCount > 0) {
    print(
      `Offers matched by title because their gtin is damaged: ${feed.badBarcodeCount}. ` +
        'In a spreadsheet, format that column as text.',
    );
  }
  print(
    `${store}: ${total} imported, ${feed.outOfStockCount} out of stock, ${feed.badRowCount} bad.`,
  );
}

async function readFeedFile(file: string, print: Operator['print']): Promise<Feed> {
  const { size } = await stat(file);
  if (size > MAX_FEED_MEGABYTES * 2 ** 20) {
    throw new Error(`The file is over ${MAX_FEED_MEGABYTES} MB`);
  }

  return readFeed(await readFile(file), print);
}
