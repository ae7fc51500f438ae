import { limitAsync } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';

import { preparePhoto } from './photo';
import type { Prepared } from './prepared';
import { prepareAudio, prepareVideo } from './recording';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
const FILES_AT_ONCE = 2;

async function prepare(path: string, folder: string): Promise<Prepared> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  const download: Prepared = {
    kind: 'file',
    mime: type?.mime ?? 'application/octet-stream',
    extension: type?.ext ?? 'bin',
    path,
  };

  try {
    if (PHOTO_TYPES.includes(download.mime)) return await preparePhoto(download, folder);
    if (download.mime.startsWith('video/')) return await prepareVideo(download, folder);
    if (download.mime.startsWith('audio/')) return await prepareAudio(download);
  } catch (error) {
    // A full disk is our fault, not the file's, and must not let a location through.
    if (/ENOSPC|no space left/i.test(String(error))) throw error;
  }

  return download;
}

/**
 * Judges a file by its bytes, writing any new version into `folder`. What cannot be read safely
 * stays as it is, for download. Files wait their turn, which bounds the memory in use.
 */
export const prepareFile = limitAsync(prepare, FILES_AT_ONCE);
