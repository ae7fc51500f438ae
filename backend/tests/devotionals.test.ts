import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { attachmentIdOf } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import { synthesise } from '../dev/sample/tunes';
import { devotionalsCommand } from '../src/cli/devotionals.command';
import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { inScratchFolder } from '../src/modules/media/scratchFolder';
import { aMember, itemsOf, queryAsOwner } from './support/builders';
import { runCommand } from './support/cli';
import { aVideo, download } from './support/files';
import { server, withServer } from './support/server';

withServer();

function addFile(bytes: Buffer, ...options: string[]) {
  return inScratchFolder(async folder => {
    const file = path.join(folder, 'recording.mp3');
    await writeFile(file, bytes);

    return runCommand(devotionalsCommand, 'add', file, ...options);
  });
}

/** Four seconds of one note, as members see it listed. */
async function aDevotional(title: string, ...options: string[]) {
  const sound = await synthesise({ notes: [440], overtones: [1], secondsPerNote: 1, rounds: 1 });
  await addFile(sound, '--title', title, ...options);

  const listed = await itemsOf(await aMember(), '/devotionals');
  return listed.find(devotional => devotional.title === title);
}

test('a recording is listed with its tradition and its measured length', async () => {
  const devotional = await aDevotional('Shabad', '--tradition', 'sikh');

  expect(devotional).toMatchObject({ tradition: 'sikh', duration_s: 4 });
});

test('any member can play it from the middle', async () => {
  const { url } = await aDevotional('Bells');

  const response = await download(await aMember(), url).set('Range', 'bytes=1000-1999');

  expect([response.status, response.body.length]).toEqual([206, 1000]);
});

test('it outlasts the purge of unused files', async () => {
  const { url } = await aDevotional('Flute');
  await queryAsOwner(sql`update attachments set purge_at = now() - interval '1 day'`);

  await purgeUnusedFiles(server);

  expect((await download(await aMember(), url)).status).toBe(200);
});

test('a removed recording loses its file', async () => {
  const { id, url } = await aDevotional('Drone');

  await runCommand(devotionalsCommand, 'remove', id);
  await purgeUnusedFiles(server);

  await expect(server.mediaStore.read(attachmentIdOf(url))).rejects.toThrow();
});

test.each([
  ['text', async () => Buffer.from('lyrics')],
  ['a video', aVideo],
])('%s is refused, whatever its name says', async (_, makeBytes) => {
  await expect(addFile(await makeBytes(), '--title', 'Wrong')).rejects.toThrow('is not audio');
});
