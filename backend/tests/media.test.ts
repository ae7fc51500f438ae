import { MAX_FILE_BYTES, smallVersionOf } from '@tapri/contract';
import sharp from 'sharp';

import { aHandle, aMember, aNewcomer } from './support/builders';
import { aPhoto, aVideo, download, LOCATION, upload } from './support/files';
import { withServer } from './support/server';

withServer();

async function roundTrip(bytes, name?) {
  const asha = await aMember();
  const file = await upload(asha, bytes, name);
  const { body, headers } = await download(asha, file.url).expect(200);

  return { asha, file, body, headers };
}

describe('any file', () => {
  test.each([
    ['नोट्स 📚.pdf', Buffer.from('%PDF-1.7 notes')],
    ['empty.txt', Buffer.alloc(0)],
    ['README', Buffer.from('no extension')],
    ['100%25 done.txt', Buffer.from('not decoded')],
  ])('keeps the name %s and its bytes', async (name, bytes) => {
    const { file, body } = await roundTrip(bytes, name);

    expect([file.name, body]).toEqual([name, bytes]);
  });

  test('takes its name from the name field when there is one', async () => {
    const asha = await aMember();

    const { body } = await asha.http
      .post('/media')
      .attach('file', Buffer.from('x'), 'a')
      .field('name', 'नोट्स');

    expect(body.name).toBe('नोट्स');
  });

  test.each([
    [MAX_FILE_BYTES, 200],
    [MAX_FILE_BYTES + 1, 413],
  ])('of %i bytes gets a %i', async (size, status) => {
    const asha = await aMember();

    const answer = await asha.http.post('/media').attach('file', Buffer.alloc(size), 'big');

    expect(answer.status).toBe(status);
  });

  test('can be read in part', async () => {
    const { asha, file } = await roundTrip(Buffer.from('0123456789'));

    const part = await download(asha, file.url).set('Range', 'bytes=2-4');

    expect([part.status, String(part.body)]).toEqual([206, '234']);
  });

  test('has no part beyond its end', async () => {
    const { asha, file } = await roundTrip(Buffer.from('0123456789'));

    expect((await download(asha, file.url).set('Range', 'bytes=10-')).status).toBe(416);
  });

  test("is its owner's alone until it is attached", async () => {
    const { file } = await roundTrip(Buffer.from('private'));

    expect((await download(await aMember(), file.url)).status).toBe(404);
  });

  test.each([
    ['page.html', '<script>alert(1)</script>'],
    ['photo.jpg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ])('such as the markup in %s is only ever a download', async (name, markup) => {
    const { headers } = await roundTrip(Buffer.from(markup), name);

    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
  });
});

test('a request without a file says so', async () => {
  expect((await (await aMember()).http.post('/media')).body.error.code).toBe('file_missing');
});

test('a form that is cut short is a malformed request', async () => {
  const start = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf';
  const asha = await aMember();

  const { body } = await asha.http
    .post('/media')
    .type('multipart/form-data; boundary=x')
    .send(start);

  expect(body.error.code).toBe('malformed_request');
});

describe('a photo', () => {
  const sidewaysWithLocation = () =>
    aPhoto()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
      .toBuffer();

  test('is turned upright', async () => {
    const { file, body } = await roundTrip(await sidewaysWithLocation());

    expect(file).toMatchObject({ kind: 'image', width: 800, height: 1200 });
    expect(await sharp(body).metadata()).toMatchObject({ width: 800, height: 1200 });
  });

  test('loses its location', async () => {
    const { body } = await roundTrip(await sidewaysWithLocation());

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  test('has a small version', async () => {
    const { asha, file } = await roundTrip(await aPhoto().toBuffer());

    const { body } = await download(asha, smallVersionOf(file.url));

    expect((await sharp(body).metadata()).width).toBe(720);
  });

  test('of 100 megapixels passes unread, as a download', async () => {
    const { file } = await roundTrip(await aPhoto(10_000, 10_000).toBuffer());

    expect(file.kind).toBe('file');
  });
});

describe('a video', () => {
  test('is measured', async () => {
    const { file } = await roundTrip(await aVideo(2));

    expect(file).toMatchObject({ kind: 'video', width: 360, height: 640, duration_s: 2 });
  });

  test('keeps its orientation', async () => {
    const { body } = await roundTrip(await aVideo());

    const { file: asStored } = await roundTrip(body);

    expect(asStored).toMatchObject({ width: 360, height: 640 });
  });

  test('loses its location', async () => {
    const original = await aVideo();

    const { body } = await roundTrip(original);

    expect([original.includes(LOCATION), body.includes(LOCATION)]).toEqual([true, false]);
  });

  test('has its index first, so that it starts early', async () => {
    const { body } = await roundTrip(await aVideo());

    expect(body.indexOf('moov')).toBeLessThan(body.indexOf('mdat'));
  });

  test('that is corrupt passes unchanged, as a download', async () => {
    const corrupt = (await aVideo()).subarray(0, 100);

    const { file, body } = await roundTrip(corrupt);

    expect([file.kind, body]).toEqual(['file', corrupt]);
  });
});

describe('an avatar', () => {
  test('can be set with the profile, and others then see it', async () => {
    const newcomer = await aNewcomer();
    const photo = await upload(newcomer, await aPhoto().toBuffer());
    const fields = { display_name: 'Asha', handle: aHandle(), birth_date: '2005-03-09' };

    const { body } = await newcomer.http.post('/me').send({ ...fields, avatar_id: photo.id });

    expect((await download(await aMember(), body.avatar_url)).status).toBe(200);
  });

  test('is gone once it is removed', async () => {
    const { asha, file } = await roundTrip(await aPhoto().toBuffer());
    await asha.http.patch('/me').send({ avatar_id: file.id });

    await asha.http.patch('/me').send({ avatar_id: null });

    expect((await download(asha, file.url)).status).toBe(404);
  });

  test('must be a photo', async () => {
    const { asha, file } = await roundTrip(Buffer.from('text'), 'me.jpg');

    expect((await asha.http.patch('/me').send({ avatar_id: file.id })).body.error.code).toBe(
      'not_a_photo',
    );
  });

  test("cannot be somebody else's file", async () => {
    const { file } = await roundTrip(await aPhoto().toBuffer());
    const bilal = await aMember();

    expect((await bilal.http.patch('/me').send({ avatar_id: file.id })).status).toBe(404);
  });
});
