import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import fs, { mkdir, readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { IN_FLIGHT } from '../src/config/inFlight';
import { createFileTurns } from '../src/modules/media/fileTurns';
import { STALL_MS } from '../src/modules/media/form.http';
import { inScratchFolder, sweepScratchFolders } from '../src/modules/media/scratchFolder';
import { aMember } from './support/builders';
import { aPhoto, aVideo, upload } from './support/files';
import { aSample } from './support/locations';
import { server, withServer } from './support/server';

withServer();

const CLOSED = -1;

function nextRequest() {
  return new Promise(resolve => {
    subscribe('http.server.request.start', function hear(arrival) {
      unsubscribe('http.server.request.start', hear);
      resolve(arrival);
    });
  });
}

/** Sends the start of a file, and resolves once the server has the request. */
async function aStalledUpload({ token }) {
  const arrival = nextRequest();
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
  };
  const sender = request(`${server.url}/media`, { method: 'POST', headers, agent: false });
  const outcome = once(sender, 'response').then(
    ([answer]) => answer.statusCode,
    error => error.code,
  );
  sender.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf');

  return { sender, outcome, serverSide: (await arrival).socket };
}

test("a file does not wait for another member's, however slow those are", async () => {
  const inFileTurn = createFileTurns();
  range(5).forEach(() => inFileTurn('asha', () => new Promise(() => {})));

  expect(await inFileTurn('bilal', async () => 'stored')).toBe('stored');
});

test('one upload too many in flight is refused', async () => {
  const { atOnce, waiting } = IN_FLIGHT.uploads;
  const asha = await aMember();

  const uploads = await Promise.all(range(atOnce + waiting + 1).map(() => aStalledUpload(asha)));

  const firstOutcome = await Promise.race(uploads.map(({ outcome }) => outcome));
  uploads.forEach(({ sender }) => sender.destroy());
  expect(firstOutcome).toBe(429);
});

test('uploads that were given up, running or waiting, leave their turns', async () => {
  const asha = await aMember();
  const uploads = await Promise.all(range(30).map(() => aStalledUpload(asha)));
  await asha.http.get('/me');

  uploads.forEach(({ sender }) => sender.destroy());

  expect(await upload(asha, Buffer.from('notes'))).toHaveProperty('id');
});

test('a video that claims to last for days is stored at its real size', async () => {
  const video = await aVideo();
  video.writeUInt32BE(0x7fffffff, video.indexOf('mdhd') + 20);

  const file = await upload(await aMember(), video);

  expect(file.kind).toBe('video');
  expect(file.size_bytes).toBeLessThan(10_000);
});

test('a video that cannot be copied leaves no file open', async () => {
  const open = jest.spyOn(fs, 'open');

  await upload(await aMember(), await aSample('part2.mp4'));

  const files = await Promise.all(open.mock.results.map(({ value }) => value));
  open.mockRestore();
  expect(new Set(files.map(file => file.fd))).toEqual(new Set([CLOSED]));
});

test('a PNG that would take 300 MB to decode passes unread, as a download', async () => {
  const png = await aPhoto(7200, 7200)
    .toColourspace('rgb16')
    .png({ compressionLevel: 1 })
    .toBuffer();

  expect((await upload(await aMember(), png)).kind).toBe('file');
});

test('an upload that stalls is cut off', async () => {
  const { serverSide, outcome } = await aStalledUpload(await aMember());
  while (serverSide.timeout !== STALL_MS) await setImmediate();

  serverSide.emit('timeout');

  expect(await outcome).toBe('ECONNRESET');
});

test("the sweep takes a killed process's scratch folders, and nothing else", () =>
  inScratchFolder(async parent => {
    const yesterday = new Date(Date.now() - 24 * 3_600_000);
    for (const name of ['other', 'tapri-upload-left', 'tapri-upload-new'])
      await mkdir(path.join(parent, name));
    for (const name of ['other', 'tapri-upload-left'])
      await utimes(path.join(parent, name), yesterday, yesterday);

    await sweepScratchFolders(parent);

    expect(await readdir(parent)).toEqual(['other', 'tapri-upload-new']);
  }));
