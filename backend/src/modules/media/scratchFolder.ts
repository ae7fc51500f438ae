import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREFIX = 'tapri-upload-';
// Twice as long as the slowest request may take.
const LEFTOVER_AGE_MS = 60 * 60_000;

/** Gives `work` a private folder, which goes however the work ends. */
export async function inScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), PREFIX));

  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Removes the scratch folders that a killed process left in `parent`. */
export async function sweepScratchFolders(parent = tmpdir()): Promise<void> {
  const names = (await readdir(parent)).filter(name => name.startsWith(PREFIX));

  for (const name of names) {
    const folder = path.join(parent, name);
    // One that is in use can go at any moment.
    const facts = await stat(folder).catch(() => null);

    if (facts && Date.now() - facts.mtimeMs > LEFTOVER_AGE_MS)
      await rm(folder, { recursive: true, force: true });
  }
}
