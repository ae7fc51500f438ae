import { fileTypeFromFile } from 'file-type';

import { Refusal } from '../../../errors';
import { withoutLocation } from './location';
import { makeSmallVersion, preparePhoto } from './photo';
import { nullIfUnreadable, type Prepared } from './prepared';
import { prepareAudio, prepareVideo } from './recording';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export interface Source {
  path: string;
  /** A frame of a video, which the server has no decoder to take for itself. */
  posterPath?: string;
  original?: boolean;
}

/**
 * Judges a file by its bytes, writing any new version into `folder`. What cannot be read safely
 * is left for download. No picture, video or sound comes out with a location.
 */
export async function prepareFile(source: Source, folder: string): Promise<Prepared> {
  const download = await asDownload(source.path);
  const prepared = (await asMedia(download, source, folder).catch(nullIfUnreadable)) ?? download;
  // What was written anew has no metadata at all.
  if (prepared.path !== source.path) return prepared;

  const path = await withoutLocation(source.path, folder);
  if (!path) throw new Refusal('location_not_removable');

  return { ...prepared, path };
}

async function asDownload(path: string): Promise<Prepared> {
  const type = await fileTypeFromFile(path).catch(nullIfUnreadable);

  return {
    kind: 'file',
    mime: type?.mime ?? 'application/octet-stream',
    extension: type?.ext ?? 'bin',
    path,
  };
}

async function asMedia(file: Prepared, source: Source, folder: string): Promise<Prepared | null> {
  if (PHOTO_TYPES.includes(file.mime)) return preparePhoto(file, folder, source.original);
  if (file.mime.startsWith('audio/')) return prepareAudio(file);
  if (!file.mime.startsWith('video/')) return null;

  const recording = await prepareVideo(file, folder);
  if (recording.kind !== 'video' || !source.posterPath) return recording;

  const poster = await asDownload(source.posterPath);
  if (!PHOTO_TYPES.includes(poster.mime)) return recording;

  return { ...recording, ...(await makeSmallVersion(poster.path, folder).catch(nullIfUnreadable)) };
}
