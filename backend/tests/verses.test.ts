import { range } from 'es-toolkit';

import { versesCommand } from '../src/cli/verses.command';
import { aMember, itemsOf } from './support/builders';
import { runCommand, withFile } from './support/cli';
import { withServer } from './support/server';

withServer();

const HEADER = 'reference,original,transliteration,meaning,credit';
const CLEAN = `${HEADER}\nMundaka 3.1.6,सत्यमेव जयते,satyam eva jayate,Truth alone wins,Our temple\n`;

beforeEach(() => importVerses(CLEAN));

function importVerses(content, ...options: string[]) {
  return withFile(content, file =>
    runCommand(versesCommand, 'import', file, '--tradition', 'hindu', ...options),
  );
}

async function versesOf(tradition: string, lang = 'en') {
  const verses = await itemsOf(await aMember(), `/verses?lang=${lang}`);

  return verses.filter(verse => verse.tradition === tradition);
}

test("imported verses replace their tradition's bundled ones", async () => {
  expect(await versesOf('hindu')).toEqual([
    {
      tradition: 'hindu',
      reference: 'Mundaka 3.1.6',
      original: 'सत्यमेव जयते',
      transliteration: 'satyam eva jayate',
      text: 'Truth alone wins',
      credit: 'Our temple',
    },
  ]);
});

test('another tradition keeps its bundled verses', async () => {
  expect(await versesOf('sikh')).toHaveLength(14);
});

test('removing them brings the bundled ones back', async () => {
  await runCommand(versesCommand, 'remove', 'hindu');

  expect(await versesOf('hindu')).toHaveLength(14);
});

test('in Hindi a verse has its Hindi meaning, or else its only one', async () => {
  await importVerses('reference,meaning,meaning_hi,credit\n1,Truth,सत्य,Us\n2,Peace,,Us\n');

  expect(await versesOf('hindu', 'hi')).toMatchObject([{ text: 'सत्य' }, { text: 'Peace' }]);
});

test('one credit can be given for the whole file', async () => {
  await importVerses('reference,meaning\n1,Truth\n', '--credit', 'Our library');

  expect(await versesOf('hindu')).toMatchObject([{ credit: 'Our library' }]);
});

test('a phone gets a fortnight of a long list', async () => {
  await importVerses([HEADER, ...range(700).map(n => `${n},,,Verse ${n},Us`)].join('\n'));

  expect(await versesOf('hindu')).toHaveLength(14);
});

test.each([
  ['has no credit', 'reference,meaning\n1,Truth\n', 'Columns missing: credit'],
  ['has only a header', `${HEADER}\n`, 'no rows'],
  ['has a row without a meaning', `${HEADER}\n1,,,Peace,Us\n2,,,,Us\n`, 'Line 3: meaning is empty'],
  ['has lost its script', `${HEADER}\n1,??????,,Truth,Us\n`, 'has lost its letters'],
  ['has a verse past the limit', `${HEADER}\n1,,,${'a'.repeat(2001)},Us\n`, 'over 2000 characters'],
])('a file that %s changes nothing', async (_, content, reason) => {
  await expect(importVerses(content)).rejects.toThrow(reason);

  expect(await versesOf('hindu')).toMatchObject([{ text: 'Truth alone wins' }]);
});
