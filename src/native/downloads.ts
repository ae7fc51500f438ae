import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  stopDownload,
  touch,
} from '@dr.pogodin/react-native-fs';
import { memoize, sumBy } from 'es-toolkit';
import sanitize from 'sanitize-filename';
import { v4 as randomUuid } from 'uuid';

import type { Download, DownloadPlace, Downloads } from '@shared/device/media';
import { ApiError, refusalOfDownload } from '@shared/services/apiError';
import { createTurns } from '@shared/utils/turns';

import { pathOf, remove, uriOf } from './paths';

// The share sheet can reach only the cache folder on Android.
const DOWNLOADS = `${CachesDirectoryPath}/downloads`;
export const PIECE_BYTES = 2 * 1024 * 1024;

const PAST_THE_END = 416;

function pathAt({ id, name }: DownloadPlace): string {
  return `${DOWNLOADS}/${id}/${sanitize(name) || 'file'}`;
}

/** Gives `work` a path beside the download's own, and removes whatever it leaves there. */
async function withScratchFile<Result>(
  { id }: DownloadPlace,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = pathAt({ id, name: randomUuid() });
  await mkdir(`${DOWNLOADS}/${id}`);

  return work(path).finally(() => remove(path));
}

function explainFailure(error: unknown): never {
  if (error instanceof ApiError) throw error;

  throw new ApiError(/ENOSPC|space/i.test(String(error)) ? 'not_saved' : 'offline');
}

/** Resolves with how many bytes came. */
async function fetchTo(toFile: string, { source, onProgress, signal }: Download): Promise<number> {
  if (signal?.aborted) throw new ApiError('offline');

  const { jobId, promise } = downloadFile({
    fromUrl: source.uri,
    headers: source.headers,
    toFile,
    cacheable: false,
    progressInterval: 200,
    // iOS reports progress only when there is a `begin` callback too.
    begin: () => onProgress?.(0),
    progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  signal?.addEventListener('abort', () => stopDownload(jobId));

  // The library resolves whatever the status is.
  const { statusCode, bytesWritten } = await promise;
  if (statusCode === PAST_THE_END) return 0;
  if (statusCode >= 300) throw refusalOfDownload(statusCode);

  return bytesWritten;
}

/** The library cannot resume, so this asks for ranges and adds each to what has come before. */
async function fetchRest(partial: string, download: Download): Promise<void> {
  const { source, onProgress } = download;
  await appendFile(partial, '');
  const { size: start } = await stat(partial);

  const bytes = await withScratchFile(download, async piece => {
    const Range = `bytes=${start}-${start + PIECE_BYTES - 1}`;
    const fetched = await fetchTo(piece, {
      ...download,
      source: { ...source, headers: { ...source.headers, Range } },
      onProgress: soFar => onProgress?.(start + soFar),
    });

    if (fetched > 0) await appendFile(partial, await readFile(piece, 'base64'), 'base64');
    return fetched;
  });

  if (bytes === PIECE_BYTES) await fetchRest(partial, download);
}

async function findDownload(place: DownloadPlace): Promise<string | null> {
  if (!(await exists(pathAt(place)))) return null;

  await touch(`${DOWNLOADS}/${place.id}`, new Date());
  return uriOf(pathAt(place));
}

/** Only a whole file takes the real name. */
async function fetchWhole(download: Download): Promise<string> {
  const path = pathAt(download);

  await withScratchFile(download, async scratch => {
    const partial = download.isResumable ? pathAt({ ...download, name: '.partial' }) : scratch;

    await (download.isResumable ? fetchRest(partial, download) : fetchTo(partial, download));
    await moveFile(partial, path);
  });
  return uriOf(path);
}

export function createDownloads(): Downloads {
  // A download that was just stopped may still be adding its last piece.
  const turnsAt = memoize((_path: string) => createTurns());

  return {
    findDownload,
    forgetDownloads: id => remove(`${DOWNLOADS}/${id}`),

    download: download =>
      turnsAt(pathAt(download))(
        async () => (await findDownload(download)) ?? fetchWhole(download).catch(explainFailure),
      ),

    copyToDownloads: (file, place) =>
      withScratchFile(place, async copy => {
        await copyFile(pathOf(file.uri), copy);
        await moveFile(copy, pathAt(place));
      }),

    async listDownloads() {
      await mkdir(DOWNLOADS);
      const folders = await readDir(DOWNLOADS);

      return Promise.all(
        folders.map(async ({ name, path, mtime }) => ({
          id: name,
          bytes: sumBy(await readDir(path), file => file.size),
          usedAt: Number(mtime),
        })),
      );
    },
  };
}
