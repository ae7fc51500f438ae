import axios from 'axios';
import { clear, del, get, set } from 'idb-keyval';

import type { Download, Files } from '@shared/device/media';
import { ApiError } from '@shared/services/apiError';

import { roomyStoreNamed } from './storage';

const keptFiles = roomyStoreNamed('files');

async function blobAt(uri: string): Promise<Blob> {
  return (await get<Blob>(uri, keptFiles)) ?? (await fetch(uri)).blob();
}

/** A browser sends no header for a picture or a video, so each is fetched to a blob first. */
export async function fetchToBlob({
  source,
  onProgress,
  signal,
}: Omit<Download, 'id' | 'name'>): Promise<string> {
  const response = await axios
    .get<Blob>(source.uri, {
      headers: source.headers,
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    })
    .catch(({ status }: { status?: number }) => {
      if (!status) throw new ApiError('offline');
      throw new ApiError(status === 404 ? 'not_found' : 'internal_error');
    });

  return URL.createObjectURL(response.data);
}

/** Files are blobs. A kept one can still be sent after the tab reloads, though no longer shown. */
export const files: Files = {
  async keep(file) {
    const blob = await blobAt(file.uri);
    const uri = URL.createObjectURL(blob);

    await set(uri, blob, keptFiles);
    return { ...file, uri };
  },
  discard: file => del(file.uri, keptFiles),
  download: fetchToBlob,
  forgetDownloads: async () => undefined,
  eraseAll: () => clear(keptFiles),

  async toForm({ uri }) {
    const form = new FormData();

    form.append('file', await blobAt(uri));
    return form;
  },

  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
