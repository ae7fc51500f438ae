import { Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { tiles } from '../modules/tiles/tiles.tables';
import { parseName } from './arguments';
import { makeChange, type WithOwner } from './withOwner';

type TileRow = typeof tiles.$inferSelect;

const routeSchema = z.union([z.string().regex(/^[A-Z][A-Za-z]+$/), z.url({ protocol: /^https$/ })]);

export function tilesCommand(withOwner: WithOwner): Command {
  const command = new Command('tiles').description('change the tiles on Home');

  function change(id: string, fields: Partial<TileRow>): Promise<void> {
    return makeChange(withOwner, async ({ db }) => {
      const changed = await db.update(tiles).set(fields).where(eq(tiles.id, id));
      if (!changed.rowCount) throw new Error(`There is no tile "${id}".`);
    });
  }

  command
    .command('list')
    .description('show every tile in order')
    .action(() =>
      withOwner(async ({ db, print }) => {
        for (const tile of await db.select().from(tiles).orderBy(tiles.order, tiles.id)) {
          print(
            [tile.order, tile.id, tile.enabled ? 'on' : 'off', tile.title, tile.route].join('\t'),
          );
        }
      }),
    );

  command
    .command('add <id>')
    .description('add a tile')
    .requiredOption('--title <title>', 'what the tile says', parseName)
    .requiredOption('--route <route>', "a screen's name, or a mini-app's https address", parseRoute)
    .option('--icon <name>', 'a Material icon', 'apps')
    .option('--order <number>', 'lower comes first', parseOrder, 100)
    .action((id: string, fields: Omit<TileRow, 'id' | 'enabled'>) =>
      makeChange(withOwner, async ({ db }) => {
        const added = await db
          .insert(tiles)
          .values({ id, ...fields })
          .onConflictDoNothing();
        if (!added.rowCount) throw new Error(`There is already a tile "${id}".`);
      }),
    );

  command
    .command('move <id>')
    .description('reorder a tile')
    .argument('<order>', 'lower comes first', parseOrder)
    .action((id: string, order: number) => change(id, { order }));

  command
    .command('disable <id>')
    .description('hide a tile')
    .action((id: string) => change(id, { enabled: false }));
  command
    .command('enable <id>')
    .description('show a hidden tile')
    .action((id: string) => change(id, { enabled: true }));

  return command;
}

function parseRoute(typed: string): string {
  const route = routeSchema.safeParse(typed.trim());
  if (!route.success) throw new InvalidArgumentError("Give a screen's name or an https address.");

  return route.data;
}

function parseOrder(typed: string): number {
  const order = z.int32().safeParse(Number(typed));
  if (!order.success) throw new InvalidArgumentError('Give a whole number.');

  return order.data;
}
