import axios from 'axios';

import type { Download, Files } from '@shared/device/media';
import { ApiError } from '@shared/services/apiError';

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

/** Files are blobs, which last until the tab reloads. */
export const files: Files = {
  keep: async file => file,
  discard: async () => undefined,
  download: fetchToBlob,
  forgetDownloads: async () => undefined,
  eraseAll: async () => undefined,

  async toForm({ uri }) {
    const form = new FormData();

    form.append('file', await (await fetch(uri)).blob());
    return form;
  },

  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
