import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stopDownload,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import sanitize from 'sanitize-filename';
import { v4 as randomUuid } from 'uuid';

import type { Download, Files } from '@shared/device/media';
import { ApiError } from '@shared/services/apiError';

const KEPT = `${DocumentDirectoryPath}/kept`;
// The share sheet can reach only the cache folder on Android.
const DOWNLOADS = `${CachesDirectoryPath}/downloads`;

function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** iOS moves the app's folder at each update, so a kept file is found again by its name. */
function pathOf(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname).replace(/^.*\/kept(?=\/[^/]+$)/, KEPT);
}

async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function fetchTo(toFile: string, { source, onProgress, signal }: Download): Promise<void> {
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
  const { statusCode } = await promise.catch(() => Promise.reject(new ApiError('offline')));
  if (statusCode === 404) throw new ApiError('not_found');
  if (statusCode === 429) throw new ApiError('rate_limited');
  if (statusCode !== 200) throw new ApiError('internal_error');
}

export const files: Files = {
  async keep(file) {
    const extension = /\.\w{1,8}$/.exec(file.name)?.[0] ?? '';
    const path = `${KEPT}/${randomUuid()}${extension}`;

    await mkdir(KEPT, { NSURLIsExcludedFromBackupKey: true });
    // Android's gallery gives a video as a content:// address, which the library reads as it is.
    await copyFile(file.uri.startsWith('file:') ? pathOf(file.uri) : file.uri, path);
    return { ...file, uri: uriOf(path) };
  },

  discard: kept => remove(pathOf(kept.uri)),

  async toForm({ uri, mime }) {
    const form = new FormData();

    form.append('file', {
      uri: uri.startsWith('file:') ? uriOf(pathOf(uri)) : uri,
      type: mime,
      name: 'file',
    });
    return form;
  },

  async download(download) {
    const folder = `${DOWNLOADS}/${download.id}`;
    const path = `${folder}/${sanitize(download.name) || 'file'}`;
    if (await exists(path)) return uriOf(path);

    // Only a whole file takes the real name.
    const partial = `${folder}/${randomUuid()}`;
    await mkdir(folder);
    try {
      await fetchTo(partial, download);
      await moveFile(partial, path);
    } finally {
      await remove(partial);
    }
    return uriOf(path);
  },

  forgetDownloads: id => remove(`${DOWNLOADS}/${id}`),

  async share({ uri, mime }) {
    await Share.open({ url: uri, type: mime, showAppsToView: true, failOnCancel: false });
  },

  async eraseAll() {
    // The pickers leave their own copies in these two folders.
    const folders = await Promise.all([CachesDirectoryPath, TemporaryDirectoryPath].map(readDir));
    const paths = [KEPT, ...folders.flat().map(entry => entry.path)];

    await Promise.allSettled(paths.map(remove));
  },
};
