import { fitsInMessage, MAX_FILE_BYTES } from '@tapri/contract';

import { isLocalPicture, MAX_FILES_AT_ONCE } from '@features/messages';
import type { LocalFile } from '@shared/device/media';
import type { IncomingShare } from '@shared/device/shares';

type SharedFile = IncomingShare['files'][number];
type Problem = 'unreadable' | 'tooMany' | 'tooLarge' | 'tooLong';

/** What can be sent of another app's share, or why none of it can. */
export function readShare(
  share: IncomingShare,
): { body: string; files: LocalFile[] } | { problem: Problem } {
  const body = share.text?.trim() ?? '';
  const files = share.files.map(toLocalFile);

  if (share.files.some(isOurOwn) || (!body && files.length === 0)) return { problem: 'unreadable' };
  if (files.length > MAX_FILES_AT_ONCE) return { problem: 'tooMany' };
  if (files.some(file => file.isOriginal && file.size_bytes > MAX_FILE_BYTES))
    return { problem: 'tooLarge' };
  if (!fitsInMessage(body)) return { problem: 'tooLong' };

  return { body, files };
}

/** Another app could name one of Tapri's private files, for Tapri to read and send. */
function isOurOwn({ uri, provider }: SharedFile): boolean {
  return /^file:/i.test(uri) || !provider || provider.startsWith('app.tapri');
}

function toLocalFile({ uri, name, mime, size = 0, width, height }: SharedFile): LocalFile {
  const file = {
    uri,
    name: name || 'file',
    mime: mime || 'application/octet-stream',
    size_bytes: size,
    width,
    height,
  };

  return isLocalPicture(file) ? { ...file, shrinkTo: 'standard' } : { ...file, isOriginal: true };
}
