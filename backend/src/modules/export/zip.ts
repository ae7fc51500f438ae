import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';

import { ignoreHangUp } from '../media/media.http';

export interface ZipEntry {
  name: string;
  content: AsyncIterable<string | Buffer>;
}

/** Asks for each entry only when the last has gone out, so a slow reader costs no memory. */
export async function sendZip(reader: Writable, entries: AsyncIterable<ZipEntry>): Promise<void> {
  // Photos and videos do not shrink. Level 0 rather than `store`, whose streamed entries Java's
  // ZipInputStream refuses.
  const zip = new ZipArchive({ zlib: { level: 0 } });
  const end = new AbortController();
  const { signal } = end;

  async function fill(): Promise<void> {
    for await (const { name, content } of entries) {
      // The archive neither hears of a source's error nor closes it, so a pipeline does both.
      const inlet = new PassThrough();

      zip.append(inlet, { name });
      await Promise.all([pipeline(content, inlet, { signal }), once(zip, 'entry', { signal })]);
    }
    await zip.finalize();
  }

  // Whichever side fails, the abort stops the other, so a broken zip never looks complete.
  await Promise.all([pipeline(zip, reader, { signal }), fill()])
    .catch(ignoreHangUp)
    .finally(() => end.abort());
}
