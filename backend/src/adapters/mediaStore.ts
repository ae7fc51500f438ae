import { createWriteStream } from 'node:fs';
import { link, mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Both ends are included, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds files' bytes. The server makes every key; none comes from a member. */
export interface MediaStore {
  write(key: string, bytes: Readable): Promise<void>;
  /** Rejects with the code `ENOENT` when there is no such key. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Either key can then be removed without harm to the other. */
  copy(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such key. */
  remove(key: string): Promise<void>;
  /** The keys in a folder, such as `journal/`, that sort after the given key. */
  list(folder: string, after?: string): Promise<string[]>;
}

export function createFolderStore(folder: string): MediaStore {
  // A key that names no folder is random, so its first two characters spread files evenly.
  const pathOf = (key: string): string =>
    path.join(folder, key.includes('/') ? '' : key.slice(0, 2), key);
  const makeFolderFor = (key: string): Promise<unknown> =>
    mkdir(path.dirname(pathOf(key)), { recursive: true, mode: 0o700 });

  return {
    async write(key, bytes) {
      try {
        await makeFolderFor(key);
        await pipeline(bytes, createWriteStream(pathOf(key), { flush: true }));
      } finally {
        // A source left open would keep its space on a disk that is already full.
        bytes.destroy();
      }
    },

    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },

    // Stored bytes never change, so a hard link serves as a copy and takes no space.
    async copy(from, to) {
      await makeFolderFor(to);
      await link(pathOf(from), pathOf(to));
    },

    remove: key => rm(pathOf(key), { force: true }),

    async list(prefix, after = '') {
      await mkdir(pathOf(prefix), { recursive: true, mode: 0o700 });
      const names = await readdir(pathOf(prefix));

      return names.map(name => prefix + name).filter(key => key > after);
    },
  };
}
