import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { attachmentIdOf, smallVersionOf, type Attachment } from '@tapri/contract';

import type { DownloadPlace } from '../device/media';
import type { Connection } from '../session/connection';

export type Version = 'small' | 'full';

/** An attachment, or only the address of a picture such as an avatar. */
type Downloadable = Pick<Attachment, 'url'> & Partial<Attachment>;

interface Parts extends Pick<Connection, 'device' | 'sourceOf'> {
  queryClient: QueryClient;
}

interface DownloadQuery {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<string>;
  staleTime: number;
}

export const DOWNLOADS_KEY = 'download';

export function placeOf(
  { url, kind, name, waveform }: Downloadable,
  version: Version,
): DownloadPlace {
  const id = attachmentIdOf(url);
  if (version === 'small') return { id, name: 'small.webp' };

  // Other apps show a document's name. iOS plays by extension, and the address has the true one.
  const isDocument = kind === 'file' || (kind === 'audio' && !waveform);
  return { id, name: isDocument && name ? name : `full.${url.split('.').at(-1)}` };
}

/** Holds how many bytes of a file's full version have come. */
export function progressKeyOf(id: string): QueryKey {
  return ['downloadedBytes', id];
}

/**
 * The query for a file's copy on the phone. The copy is in the app's own folder, not the system's
 * image cache or a player's, so that deleting, clearing and signing out can erase it.
 */
export function downloadQuery(
  { device, sourceOf, queryClient }: Parts,
  file: Downloadable,
  version: Version,
): DownloadQuery {
  const place = placeOf(file, version);

  // A query that takes its signal stops when nothing shows it. A small version is worth finishing.
  const fetchSmall = (): Promise<string> =>
    device.files.download({ ...place, source: sourceOf(smallVersionOf(file.url)) });
  const fetchFull: DownloadQuery['queryFn'] = ({ signal }) =>
    device.files.download({
      ...place,
      source: sourceOf(file.url),
      isResumable: true,
      signal,
      onProgress: bytes => queryClient.setQueryData(progressKeyOf(place.id), bytes),
    });

  return {
    queryKey: [DOWNLOADS_KEY, place.id, version],
    queryFn: version === 'small' ? fetchSmall : fetchFull,
    staleTime: Infinity,
  };
}

/** Erases every version of a file, from the phone and from whatever shows it. */
export async function forgetDownloads({ device, queryClient }: Parts, id: string): Promise<void> {
  await device.files.forgetDownloads(id);

  void queryClient.resetQueries({ queryKey: [DOWNLOADS_KEY, id] });
}
