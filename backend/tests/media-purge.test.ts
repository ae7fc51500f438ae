import { sql } from 'drizzle-orm';

import { startJobs } from '../src/jobs';
import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { aMember, queryAsOwner } from './support/builders';
import { aPhoto, download, upload } from './support/files';
import { captureLogs } from './support/logs';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

async function aPhotoUploaded(hoursAgo) {
  const asha = await aMember();
  const file = await upload(asha, await aPhoto().toBuffer());
  const age = () =>
    queryAsOwner(
      sql`update attachments set purge_at = purge_at - make_interval(hours => ${hoursAgo}) where id = ${file.id}`,
    );

  return { asha, file, age };
}

test('a file attached to nothing goes after a day', async () => {
  const { file, age } = await aPhotoUploaded(25);
  await age();

  await purgeUnusedFiles(server);

  await expect(server.mediaStore.read(file.id)).rejects.toThrow('ENOENT');
});

test('a file attached to nothing stays for its first day', async () => {
  const { asha, file, age } = await aPhotoUploaded(23);
  await age();

  await purgeUnusedFiles(server);

  expect((await download(asha, file.url)).status).toBe(200);
});

test('a file in use stays', async () => {
  const { asha, file, age } = await aPhotoUploaded(25);
  await asha.http.patch('/me').send({ avatar_id: file.id });
  await age();

  await purgeUnusedFiles(server);

  expect((await download(asha, file.url)).status).toBe(200);
});

test('a file that cannot be removed does not hold up the others', async () => {
  for (const { age } of [await aPhotoUploaded(25), await aPhotoUploaded(25)]) await age();
  jest.spyOn(server.mediaStore, 'remove').mockRejectedValueOnce(new Error('EACCES'));

  await purgeUnusedFiles(server);

  const left = await queryAsOwner(
    sql`delete from attachments where purge_at <= now() returning id`,
  );
  expect(left).toHaveLength(1);
});

test('the job queue runs the purge', async () => {
  const { file, age } = await aPhotoUploaded(25);
  await age();
  const mediaStore = { remove: jest.fn() };
  const removed = new Promise(resolve => mediaStore.remove.mockImplementation(resolve));
  const queue = await startJobs(server.databaseUrl, { ...server, mediaStore });

  await queue.send('purge-unused-files', {});

  expect(await removed.finally(() => queue.stop())).toBe(file.id);
});
