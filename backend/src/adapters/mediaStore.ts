import { createWriteStream } from 'node:fs';
import { link, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const DRAFT_ENDING = '.draft';

/** Both ends are included, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds files' bytes. Every key starts with a UUID or a folder, and none holds a member's text. */
export interface MediaStore {
  /** Replaces what the key held only once all the bytes are in. */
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
  const draftOf = (key: string): string => pathOf(key) + DRAFT_ENDING;
  const makeFolderFor = (key: string): Promise<unknown> =>
    mkdir(path.dirname(pathOf(key)), { recursive: true, mode: 0o700 });

  return {
    async write(key, bytes) {
      try {
        await makeFolderFor(key);
        await pipeline(bytes, createWriteStream(draftOf(key), { flush: true }));
        await rename(draftOf(key), pathOf(key));
      } finally {
        // A source left open would keep its space on a disk that is already full.
        bytes.destroy();
      }
    },

    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },

    // A file is never changed in place, so a hard link serves as a copy and takes no space.
    async copy(from, to) {
      await makeFolderFor(to);
      await link(pathOf(from), pathOf(to));
    },

    async remove(key) {
      await Promise.all([pathOf(key), draftOf(key)].map(file => rm(file, { force: true })));
    },

    async list(prefix, after = '') {
      await mkdir(pathOf(prefix), { recursive: true, mode: 0o700 });
      const names = await readdir(pathOf(prefix));

      return names
        .map(name => prefix + name)
        .filter(key => key > after && !key.endsWith(DRAFT_ENDING));
    },
  };
}
