import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_FILE_BYTES, UPLOAD_PART_BYTES } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { MAX_UNFINISHED_UPLOADS } from '../src/modules/media/parts.service';
import { aMember, queryAsOwner } from './support/builders';
import { aVideo, beginUpload, download, LOCATION } from './support/files';
import { server, withServer } from './support/server';

withServer();

const NOTES = Buffer.concat([Buffer.from('%PDF-1.7'), randomBytes(2.5 * UPLOAD_PART_BYTES)]);

async function anUpload(partsSent, bytes = NOTES) {
  const asha = await aMember();
  const upload = await beginUpload(asha, bytes);
  for (const part of partsSent) await upload.sendPart(part).expect(200);

  return { asha, ...upload };
}

test('parts become the file, even if one came twice', async () => {
  const { asha, finish } = await anUpload([0, 1, 0, 2]);

  const { body: file } = await finish();

  expect((await download(asha, file.url)).body.equals(NOTES)).toBe(true);
});

test('an upload says how much of it has arrived', async () => {
  const { ask } = await anUpload([0, 1]);

  expect((await ask()).body).toEqual({ received_bytes: 2 * UPLOAD_PART_BYTES });
});

test('a file in parts loses its location like any other', async () => {
  const { asha, finish } = await anUpload([0], await aVideo());

  const { body: file } = await finish();

  expect(file.kind).toBe('video');
  expect((await download(asha, file.url)).body.includes(LOCATION)).toBe(false);
});

test('finishing twice makes one file', async () => {
  const { finish } = await anUpload([0, 1, 2]);

  const [first, second] = await Promise.all([finish().expect(200), finish()]);

  expect(second.body).toEqual(first.body);
});

test('an upload cannot be finished early', async () => {
  const { finish } = await anUpload([0, 1]);

  expect((await finish()).body.error.code).toBe('parts_missing');
});

test('an upload whose parts were lost starts again', async () => {
  const { id, ask, finish } = await anUpload([0, 1, 2]);
  await server.mediaStore.remove(`${id}-part-0`);

  await finish().expect(409);

  expect((await ask()).body).toEqual({ received_bytes: 0 });
});

test('a part cannot be skipped', async () => {
  const { sendPart } = await anUpload([0]);

  expect((await sendPart(2)).body.error.code).toBe('wrong_part');
});

test('a part of the wrong size is refused', async () => {
  const { asha, id } = await anUpload([]);

  const { body } = await asha.http.put(`/uploads/${id}/0`).attach('file', Buffer.from('x'), 'part');

  expect(body.error.code).toBe('wrong_part');
});

test('nobody else can ask about an upload, add to it or finish it', async () => {
  const { ask, sendPart, finish } = await anUpload([0, 1, 2]);
  const bilal = await aMember();

  const answers = [await ask(bilal), await sendPart(0, bilal), await finish(bilal)];

  expect(answers.map(answer => answer.status)).toEqual([404, 404, 404]);
});

test('a file that is too large is refused before its first part', async () => {
  const asha = await aMember();

  const answer = await asha.http
    .put(`/uploads/${randomUUID()}`)
    .send({ size_bytes: MAX_FILE_BYTES + 1 });

  expect(answer.status).toBe(413);
});

test('one unfinished upload too many drops the oldest', async () => {
  const { asha, sendPart } = await anUpload([0]);

  for (let count = 0; count < MAX_UNFINISHED_UPLOADS; count++) await beginUpload(asha, NOTES);

  expect((await sendPart(1)).status).toBe(404);
});

describe('parts leave the store', () => {
  test('when the upload is finished', async () => {
    const { id, finish } = await anUpload([0, 1, 2]);

    await finish();

    await expect(server.mediaStore.read(`${id}-part-0`)).rejects.toThrow('ENOENT');
  });

  test('a day after an upload that was never finished', async () => {
    const { id } = await anUpload([0]);
    (await server.mediaStore.read(`${id}-part-0`)).destroy();
    await queryAsOwner(
      sql`update uploads set purge_at = purge_at - interval '1 day' where id = ${id}`,
    );

    await purgeUnusedFiles(server);

    await expect(server.mediaStore.read(`${id}-part-0`)).rejects.toThrow('ENOENT');
  });
});
