import { launcherSchema } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import { aMember, itemsOf, queryAsOwner } from './support/builders';
import { withServer } from './support/server';

withServer();

test('a tile added on the server shows in its place', async () => {
  await queryAsOwner(
    sql`insert into tiles values ('news', 'News', 'feed', 'https://a.example', 0)`,
  );

  const [first] = await itemsOf(await aMember(), '/tiles');

  expect(first.title).toBe('News');
});

test('a disabled tile does not show', async () => {
  await queryAsOwner(sql`update tiles set enabled = false where id = 'investing'`);

  const tiles = await itemsOf(await aMember(), '/tiles');

  expect(tiles.map(tile => tile.id)).not.toContain('investing');
});

test('the launchers cover stocks and crypto', async () => {
  const launchers = await itemsOf(await aMember(), '/investing/launchers');

  const categories = launchers.map(launcher => launcherSchema.parse(launcher).category);

  expect(new Set(categories)).toEqual(new Set(['stocks', 'crypto']));
});
