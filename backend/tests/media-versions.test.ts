import { smallVersionOf } from '@tapri/contract';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';

import { aChat, aMember } from './support/builders';
import { aPhoto, aVideo, download, upload } from './support/files';
import { aSample } from './support/locations';
import { withServer } from './support/server';

withServer();

/** Each frame after the first changes one pixel. */
async function aGif(width, height, frames) {
  const still = await aPhoto(width, height).gif().toBuffer();
  const frame = Buffer.from('21f90400040000002c0000000001000100000202440100', 'hex');

  return Buffer.concat([
    still.subarray(0, -1),
    ...range(1, frames).map(() => frame),
    still.subarray(-1),
  ]);
}

async function pictureAt(member, url) {
  return sharp((await download(member, url)).body).metadata();
}

async function uploadVideo(member, poster) {
  const video = await aVideo();
  const answer = await member.http
    .post('/media')
    .attach('file', video, 'trip.mov')
    .attach('poster', poster, 'poster');

  return answer.body;
}

test('a long screenshot stays readable', async () => {
  const file = await upload(await aMember(), await aPhoto(1080, 16_000).png().toBuffer());

  expect(file).toMatchObject({ kind: 'image', width: 1080, height: 16_000 });
});

test('a photo has a placeholder in its own colour', async () => {
  const { placeholder } = await upload(await aMember(), await aPhoto().toBuffer());

  const { r, b } = thumbHashToAverageRGBA(Buffer.from(placeholder, 'base64'));

  expect([r, b]).toEqual([expect.closeTo(1, 1), expect.closeTo(0, 1)]);
});

test('both versions of a picture keep its transparency', async () => {
  const asha = await aMember();

  const { url } = await upload(asha, await aPhoto(64, 64).ensureAlpha(0.5).png().toBuffer());

  expect(await pictureAt(asha, url)).toMatchObject({ hasAlpha: true });
  expect(await pictureAt(asha, smallVersionOf(url))).toMatchObject({ hasAlpha: true });
});

test('a long GIF plays in full, and lists load one frame of it', async () => {
  const asha = await aMember();

  const { kind, url } = await upload(asha, await aGif(640, 480, 240));

  expect([kind, (await pictureAt(asha, url)).pages]).toEqual(['image', 240]);
  expect((await pictureAt(asha, smallVersionOf(url))).pages).toBeUndefined();
});

test('a short GIF plays in lists too', async () => {
  const asha = await aMember();
  const frames = await Promise.all([aPhoto(64, 64).toBuffer(), aPhoto(64, 64).negate().toBuffer()]);

  const { url } = await upload(
    asha,
    await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer(),
  );

  expect((await pictureAt(asha, smallVersionOf(url))).pages).toBe(2);
});

test('a WebM with Opus sound is a video', async () => {
  expect(await upload(await aMember(), await aSample('opus.webm'))).toMatchObject({
    kind: 'video',
  });
});

describe("a video's poster", () => {
  test('is its small version, also once it is forwarded', async () => {
    const { asha, chat, ashaPhone, bilalPhone } = await aChat();
    const video = await uploadVideo(asha, await aPhoto(360, 640).toBuffer());
    const { id } = await ashaPhone.send(chat, null, { attachment_id: video.id });

    const forward = { message_id: id, conversation_id: chat.id, client_id: crypto.randomUUID() };
    const { message } = await bilalPhone.ask('message.forward', forward);

    expect(await pictureAt(asha, smallVersionOf(message.attachment.url))).toMatchObject({
      width: 360,
    });
  });

  test('is left out if it is no picture', async () => {
    const video = await uploadVideo(await aMember(), Buffer.from('<svg/>'));

    expect(video).toMatchObject({ kind: 'video', placeholder: null });
  });
});

test('a name cannot disguise its extension', async () => {
  const file = await upload(await aMember(), Buffer.from('x'), 'notes\u202Efdp.apk');

  expect(file.name).toBe('notesfdp.apk');
});
