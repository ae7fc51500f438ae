import { Readable } from 'node:stream';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';

import { cleanStoredFiles } from '../src/modules/media/cleaning.service';
import { aChat, aMember, queryAsOwner } from './support/builders';
import { aPhoto, aVideo, download, upload } from './support/files';
import { aLocatedPhoto, aSample, tellsLocation } from './support/locations';
import { server, withServer } from './support/server';

withServer();

// sharp has no HEVC encoder. AVIF uses the same container under another brand.
async function aHeic() {
  const avif = await aLocatedPhoto(64, 64).avif().toBuffer();

  return Buffer.from(avif.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
}

async function aMotionPhoto() {
  return Buffer.concat([await aPhoto().toBuffer(), await aVideo()]);
}

const SAMPLES = [
  'part2.mp4',
  'opus.webm',
  'video.mkv',
  'sound.m4a',
  'sound.mp3',
  'sound.ogg',
  'sound.flac',
];

test.each([
  ['a HEIC', aHeic],
  ['a JPEG of 64 megapixels', () => aLocatedPhoto(9248, 6936).toBuffer()],
  ['a JPEG of 100 megapixels', () => aLocatedPhoto(10_000, 10_000).toBuffer()],
  ['a JPEG that is cut short', async () => (await aLocatedPhoto().toBuffer()).subarray(0, 2000)],
  ['a PNG', () => aLocatedPhoto().png().toBuffer()],
  ['a WebP', () => aLocatedPhoto().webp().toBuffer()],
  ['the video in a motion photo', aMotionPhoto],
  ...SAMPLES.map(name => [name, () => aSample(name)]),
])('%s loses its location', async (_name, make) => {
  const [asha, original] = [await aMember(), await make()];

  const file = await upload(asha, original, 'file', { original: true });

  const { body } = await download(asha, file.url).expect(200);
  expect([await tellsLocation(original), await tellsLocation(body)]).toEqual([true, false]);
});

test('an original keeps every pixel, and its orientation', async () => {
  const asha = await aMember();
  const photo = await aLocatedPhoto(6000, 4000).withMetadata({ orientation: 6 }).toBuffer();
  const pixelsOf = bytes => sharp(bytes, { autoOrient: true }).raw().toBuffer();

  const file = await upload(asha, photo, 'photo.jpg', { original: true });

  const { body } = await download(asha, file.url);
  expect(file).toMatchObject({ kind: 'image', width: 4000, height: 6000 });
  expect(await sharp(body).metadata()).toMatchObject({ orientation: 6 });
  expect((await pixelsOf(body)).equals(await pixelsOf(photo))).toBe(true);
});

test('a file whose location cannot be removed is refused, with that reason', async () => {
  const { error } = await upload(await aMember(), await aSample('part2.mkv'));

  expect(error.code).toBe('location_not_removable');
});

describe('a file that was stored with its location', () => {
  async function sentBefore(bytes) {
    const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
    const file = await upload(asha, Buffer.alloc(bytes.length));
    const { id } = await ashaPhone.send(chat, null, { attachment_id: file.id });
    await server.mediaStore.write(file.id, Readable.from([bytes]));
    await queryAsOwner(sql`insert into unclean_files (id) values (${file.id})`);

    const forward = () =>
      bilalPhone.ask('message.forward', {
        message_id: id,
        conversation_id: chat.id,
        client_id: crypto.randomUUID(),
      });
    return { asha, bilal, file, forward };
  }

  test('is cleaned in the store', async () => {
    const { file } = await sentBefore(await aHeic());

    await cleanStoredFiles(server);

    const stored = await (await server.mediaStore.read(file.id)).toArray();
    expect(await tellsLocation(Buffer.concat(stored))).toBe(false);
  });

  test('is cleaned first if a download comes before the job', async () => {
    const { bilal, file } = await sentBefore(await aSample('sound.mp3'));

    const { body } = await download(bilal, file.url).expect(200);

    expect(await tellsLocation(body)).toBe(false);
  });

  test("is its owner's alone if it cannot be cleaned", async () => {
    const { asha, bilal, file } = await sentBefore(await aSample('part2.mkv'));

    const answers = [await download(asha, file.url), await download(bilal, file.url)];

    expect(answers.map(answer => answer.status)).toEqual([200, 422]);
  });

  test('is cleaned first if it is forwarded', async () => {
    const { bilal, forward } = await sentBefore(await aSample('sound.mp3'));

    const { message } = await forward();

    const { body } = await download(bilal, message.attachment.url).expect(200);
    expect(await tellsLocation(body)).toBe(false);
  });

  test('cannot be forwarded if it cannot be cleaned', async () => {
    const { forward } = await sentBefore(await aSample('part2.mkv'));

    expect(await forward()).toMatchObject({ error: { code: 'location_not_removable' } });
  });
});
