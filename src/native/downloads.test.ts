import { downloadFile } from '@dr.pogodin/react-native-fs';

import { createDownloads, PIECE_BYTES } from './downloads';

// A disk of strings, in which one character stands for a byte.
const mockDisk = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: async () => {},
  touch: async () => {},
  exists: async path => mockDisk.has(path),
  unlink: async path => mockDisk.delete(path),
  readFile: async path => mockDisk.get(path),
  stat: async path => ({ size: mockDisk.get(path).length }),
  appendFile: async (path, bytes) => mockDisk.set(path, (mockDisk.get(path) ?? '') + bytes),
  moveFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)).delete(from),
}));

const VIDEO = {
  id: 'trip',
  name: 'full.mp4',
  source: { uri: 'https://tapri.test' },
  isResumable: true,
};

/** Serves ranges of a file, and fails one request. Returns the starts that were asked for. */
function serve(file, failure?) {
  const starts = [];

  downloadFile.mockImplementation(({ headers, toFile }) => {
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    const piece = file.slice(start, end + 1);
    if (starts.push(start) === failure?.at) return { promise: Promise.reject(failure.error) };

    mockDisk.set(toFile, piece);
    return {
      promise: Promise.resolve({ statusCode: piece ? 206 : 416, bytesWritten: piece.length }),
    };
  });
  return starts;
}

beforeEach(() => mockDisk.clear());

test.each([0, PIECE_BYTES, PIECE_BYTES + 1])('%i bytes arrive whole, and alone', async size => {
  serve('x'.repeat(size));

  await createDownloads().download(VIDEO);

  expect([...mockDisk].map(([path, bytes]) => [path, bytes.length])).toEqual([
    ['/cache/downloads/trip/full.mp4', size],
  ]);
});

test('a download that was cut goes on from its last piece', async () => {
  const starts = serve('x'.repeat(PIECE_BYTES + 1), { at: 2, error: new Error('timeout') });
  await expect(createDownloads().download(VIDEO)).rejects.toHaveProperty('code', 'offline');

  await createDownloads().download(VIDEO);

  expect(starts).toEqual([0, PIECE_BYTES, PIECE_BYTES]);
});

test('a file that is asked for twice at once is fetched once', async () => {
  const starts = serve('x');
  const { download } = createDownloads();

  await Promise.all([download(VIDEO), download(VIDEO)]);

  expect(starts).toEqual([0]);
});

test('a full phone is named as the cause', async () => {
  serve('x', { at: 1, error: new Error('write failed: ENOSPC') });

  await expect(createDownloads().download(VIDEO)).rejects.toHaveProperty('code', 'not_saved');
});
