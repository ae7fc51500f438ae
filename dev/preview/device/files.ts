import axios from 'axios';
import { groupBy, sumBy } from 'es-toolkit';
import { clear, del, delMany, get, keys, set, values } from 'idb-keyval';

import type { Download, DownloadPlace, Files } from '@shared/device/media';
import { ApiError, refusalOfDownload } from '@shared/services/apiError';

import { roomyStoreNamed } from './storage';

const keptFiles = roomyStoreNamed('files');
const downloads = roomyStoreNamed('downloads');

interface Downloaded {
  id: string;
  blob: Blob;
  usedAt: number;
}

export async function blobAt(uri: string): Promise<Blob> {
  return (await get<Blob>(uri, keptFiles)) ?? (await fetch(uri)).blob();
}

/** A browser sends no header for a picture or a video, so each is fetched to a blob first. */
export async function fetchBlob({
  source,
  onProgress,
  signal,
}: Omit<Download, 'id' | 'name'>): Promise<Blob> {
  const response = await axios
    .get<Blob>(source.uri, {
      headers: source.headers,
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    })
    .catch(({ status }: { status?: number }) => {
      if (!status) throw new ApiError('offline');
      throw refusalOfDownload(status);
    });

  return response.data;
}

async function hold({ id, name }: DownloadPlace, blob: Blob): Promise<string> {
  await set(`${id}/${name}`, { id, blob, usedAt: Date.now() }, downloads);

  return URL.createObjectURL(blob);
}

async function findDownload({ id, name }: DownloadPlace): Promise<string | null> {
  const held = await get<Downloaded>(`${id}/${name}`, downloads);

  return held ? URL.createObjectURL(held.blob) : null;
}

const saveInBrowser: Files['share'] = async ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};

/** Files are blobs. A kept one can still be sent after the tab reloads, though no longer shown. */
export const files: Files = {
  async keep(file) {
    const blob = await blobAt(file.uri);
    const uri = URL.createObjectURL(blob);

    await set(uri, blob, keptFiles);
    return { ...file, uri };
  },
  discard: file => del(file.uri, keptFiles),
  discardAllKept: () => clear(keptFiles),

  async toForm(fields) {
    const form = new FormData();

    for (const [name, { uri, part }] of Object.entries(fields)) {
      const blob = await blobAt(uri);
      form.append(name, part ? blob.slice(part.start, part.start + part.length) : blob);
    }
    return form;
  },

  findDownload,
  download: async download =>
    (await findDownload(download)) ?? hold(download, await fetchBlob(download)),
  copyToDownloads: async (file, place) => void (await hold(place, await blobAt(file.uri))),

  async listDownloads() {
    const byId = groupBy(await values<Downloaded>(downloads), held => held.id);

    return Object.entries(byId).map(([id, versions]) => ({
      id,
      bytes: sumBy(versions, held => held.blob.size),
      usedAt: Math.max(...versions.map(held => held.usedAt)),
    }));
  },

  async forgetDownloads(id) {
    const its = (await keys<string>(downloads)).filter(key => key.startsWith(`${id}/`));

    await delMany(its, downloads);
  },

  open: saveInBrowser,
  share: saveInBrowser,
  saveToGallery: saveInBrowser,

  async eraseAll() {
    await Promise.all([clear(keptFiles), clear(downloads)]);
  },
};
