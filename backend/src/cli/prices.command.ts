import { Command, InvalidArgumentError } from 'commander';
import { count, max } from 'drizzle-orm';

import { isStore, replaceOffers } from '../modules/prices/catalogue.service';
import { FEED_COLUMNS, type NamedColumns } from '../modules/prices/feed/columns';
import { readFeed, type FeedOptions } from '../modules/prices/feed/feed';
import { offers } from '../modules/prices/prices.tables';
import { parseName, parsePath } from './arguments';
import { readImport } from './readImport';
import { makeChange, type Operator, type WithOwner } from './withOwner';

const MAX_FEED_MEGABYTES = 500;

export function pricesCommand(withOwner: WithOwner): Command {
  const command = new Command('prices').description("change Price Scout's offers");

  command
    .command('import')
    .description("replace a store's offers with those in its product feed")
    .argument('<file>', 'CSV or TSV with the columns title, link and price', parsePath)
    .requiredOption('--store <name>', "the store's name as members see it", parseName)
    .option(
      '--column <name=heading>',
      'the heading of a column, such as price="Our Rate"',
      parseColumn,
    )
    .action((file: string, options: FeedOptions) =>
      withOwner(operator => importFeed(operator, file, options)),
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
      makeChange(withOwner, async ({ db }) => {
        const size = await db.$count(offers, isStore(store));
        if (size === 0) throw new Error(`There is no store "${store}".`);

        await replaceOffers(db, store, []);
      }),
    );

  return command;
}

async function importFeed(
  { db, print }: Operator,
  file: string,
  options: FeedOptions,
): Promise<void> {
  const { store } = options;
  const feed = await readImport(file, MAX_FEED_MEGABYTES, bytes => readFeed(bytes, options, print));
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

function parseColumn(typed: string, named: NamedColumns = {}): NamedColumns {
  const [, name = '', heading] = /^\s*(\w+)\s*=\s*(\S.*)$/.exec(typed) ?? [];
  const column = FEED_COLUMNS.find(each => each.name === name.toLowerCase());

  if (!column) {
    const names = FEED_COLUMNS.map(each => each.name).join(', ');
    throw new InvalidArgumentError(`Give name=heading, where the name is one of ${names}.`);
  }
  return { ...named, [column.name]: heading };
}
