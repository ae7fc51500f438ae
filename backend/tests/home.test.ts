import { launcherSchema } from '@tapri/contract';

import { tilesCommand } from '../src/cli/tiles.command';
import { aMember, itemsOf } from './support/builders';
import { runCommand } from './support/cli';
import { withServer } from './support/server';

withServer();

async function tileIds() {
  const tiles = await itemsOf(await aMember(), '/tiles');
  return tiles.map(tile => tile.id);
}

test('a tile that the operator adds shows', async () => {
  await runCommand(tilesCommand, 'add', 'news', '--title=News', '--route=https://news.example');

  expect(await tileIds()).toContain('news');
});

test('a tile that the operator moves shows in its new place', async () => {
  await runCommand(tilesCommand, 'move', 'faith', '1');

  expect((await tileIds())[0]).toBe('faith');
});

test('a tile that the operator disables does not show', async () => {
  await runCommand(tilesCommand, 'disable', 'investing');

  expect(await tileIds()).not.toContain('investing');
});

test('a change to a tile says that it is done', async () => {
  expect(await runCommand(tilesCommand, 'enable', 'faith')).toEqual(['Done.']);
});

test('a change to an unknown tile is refused by name', async () => {
  await expect(runCommand(tilesCommand, 'disable', 'games')).rejects.toThrow('no tile "games"');
});

test('the launchers cover stocks and crypto', async () => {
  const launchers = await itemsOf(await aMember(), '/investing/launchers');

  const categories = launchers.map(launcher => launcherSchema.parse(launcher).category);

  expect(new Set(categories)).toEqual(new Set(['stocks', 'crypto']));
});
