import { readFile, stat } from 'node:fs/promises';

import { reasonOf } from '../exit';

/** Reads the whole of a file before anything is saved, so that a broken one changes nothing. */
export function readImport<Content>(
  file: string,
  maxMegabytes: number,
  read: (bytes: Buffer) => Content,
): Promise<Content> {
  return readUpTo(file, maxMegabytes)
    .then(read)
    .catch((error: unknown) => {
      throw new Error(`${reasonOf(error)}. Nothing was changed.`);
    });
}

async function readUpTo(file: string, megabytes: number): Promise<Buffer> {
  const { size } = await stat(file);
  if (size > megabytes * 2 ** 20) throw new Error(`The file is over ${megabytes} MB`);

  return readFile(file);
}
