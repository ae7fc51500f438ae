import { MAX_FILE_BYTES, UPLOAD_PART_BYTES } from '@tapri/contract';
import { delay, range } from 'es-toolkit';
import { v5 as uuidFrom } from 'uuid';

import { anAttachment } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';
import { aLocalPhoto } from '@test/device/media';
import { aRefusal, aServer } from '@test/server';

const STORED = anAttachment({ kind: 'video', duration_s: 60 });
const CLIP = {
  uri: 'kept://clip.mov',
  name: 'clip.mov',
  mime: 'video/quicktime',
  size_bytes: MAX_FILE_BYTES + 1,
  duration_s: 60,
  shrinkTo: 'standard',
};
const NOTES = {
  uri: 'kept://notes',
  name: 'notes',
  mime: 'text/plain',
  size_bytes: 10 * UPLOAD_PART_BYTES,
};

const aPhone = () => anEngine({ server: aServer({ 'POST /media': STORED }) });
const formsOf = ({ device }) => device.files.toForm.mock.calls.flat();

async function send(phone, file) {
  const id = phone.send('look', [file]);
  await settle();

  return id;
}

test('a video of over 100 MB goes as its smaller version, with a poster', async () => {
  const phone = await aPhone();

  await send(phone, CLIP);

  expect(formsOf(phone)).toMatchObject([
    { file: { uri: 'kept://small-clip.mov', name: 'clip.mp4' }, poster: { mime: 'image/jpeg' } },
  ]);
  expect(phone.stored()).toEqual(['look']);
});

test('the sender holds their own video without fetching it', async () => {
  const phone = await aPhone();

  await send(phone, CLIP);

  expect(await phone.device.files.listDownloads()).toMatchObject([{ id: STORED.id }]);
});

test.each([
  [4000, 3000, 'standard', 1633],
  [8000, 6000, 'hd', 4000],
  [1080, 16_000, 'standard', 14_815],
])('a photo of %i × %i in %s gets a long side of %i', async (width, height, shrinkTo, longSide) => {
  const phone = await aPhone();

  await send(phone, aLocalPhoto({ width, height, shrinkTo, size_bytes: 5_000_000 }));

  expect(phone.device.shrinker.photo).toHaveBeenCalledWith(expect.anything(), longSide);
});

test.each([
  ['a GIF', { mime: 'image/gif', shrinkTo: 'standard' }],
  ['a picture from Files', { isOriginal: true }],
])('%s goes as it is', async (_name, fields) => {
  const phone = await aPhone();

  await send(phone, aLocalPhoto({ ...fields, size_bytes: 900_000 }));

  expect(formsOf(phone)).toMatchObject([{ file: { size_bytes: 900_000 } }]);
});

test('a video keeps its original if the session closes while it is made smaller', async () => {
  const phone = await aPhone();
  const smaller = { uri: 'picked://small.mp4', size_bytes: 1024 };
  phone.device.shrinker.video.mockImplementation(() => delay(5000).then(() => smaller));
  await send(phone, CLIP);

  await phone.kill();
  await settle(5000);

  expect(phone.device.files.discard).not.toHaveBeenCalled();
});

describe('when a conversion fails', () => {
  async function aFailedVideo() {
    const phone = await aPhone();
    phone.device.shrinker.video.mockRejectedValue(new Error('ENOSPC'));

    return { phone, id: await send(phone, { ...CLIP, size_bytes: 900_000 }) };
  }

  test('the video waits, whole, with that reason', async () => {
    const { phone } = await aFailedVideo();

    expect(phone.waiting()).toMatchObject([
      { failure: 'not_converted', files: [{ uri: CLIP.uri }] },
    ]);
    expect(phone.device.files.discard).not.toHaveBeenCalled();
  });

  test('and Retry fails too, it goes at full size', async () => {
    const { phone, id } = await aFailedVideo();

    phone.outbox.retry(id);
    await settle();

    expect(formsOf(phone)).toMatchObject([{ file: { uri: CLIP.uri } }]);
  });
});

describe('a large file', () => {
  /** `trouble` may answer a part in the server's place. */
  function takeParts(server, trouble) {
    const stored = [];
    const progress = () => ({ received_bytes: stored.length * UPLOAD_PART_BYTES });
    const path = `PUT /uploads/${uuidFrom(NOTES.uri, uuidFrom.URL)}`;

    server.routes[path] = progress;
    for (const part of range(10))
      server.routes[`${path}/${part * UPLOAD_PART_BYTES}`] = () =>
        trouble(part) || (stored.push(part) && progress());

    return stored;
  }

  test('goes on from where it was after a restart', async () => {
    const phone = await aPhone();
    const trouble = jest.fn(part => part === 9 && new Promise(() => {}));
    const stored = takeParts(phone.server, trouble);
    await send(phone, NOTES);
    await phone.kill();
    trouble.mockReset();

    const restarted = await anEngine(phone);

    expect([stored, restarted.stored()]).toEqual([range(10), ['look']]);
  });

  test('arrives by itself although every other try fails', async () => {
    const phone = await aPhone();
    let tries = 0;
    takeParts(phone.server, () => tries++ % 2 === 1 && aRefusal('internal_error'));

    await send(phone, NOTES);
    await settle(10 * 60_000);

    expect(phone.stored()).toEqual(['look']);
  });

  test('waits for the member once it makes no progress', async () => {
    const phone = await aPhone();
    takeParts(phone.server, () => aRefusal('internal_error'));

    await send(phone, NOTES);
    await settle(10 * 60_000);

    expect([formsOf(phone).length, phone.waiting()[0].failure]).toEqual([4, 'upload_failed']);
  });

  test('does not hold up a text', async () => {
    const phone = await aPhone();
    takeParts(phone.server, () => new Promise(() => {}));
    await send(phone, NOTES);

    phone.send('on its way');
    await settle();

    expect(phone.stored()).toEqual(['on its way']);
  });
});
