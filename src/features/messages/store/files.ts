import { v4 as randomUuid } from 'uuid';

import type { LocalFile } from '@shared/device/media';
import type { Outbox } from '@shared/outbox/outbox';

import { SEND, type OutgoingMessage } from './kinds';

export const MAX_FILES_AT_ONCE = 30;

export function isLocalPicture({ mime }: LocalFile): boolean {
  return /^(image|video)\//.test(mime);
}

/** The message goes with the first file, and each other file in a message of its own. */
export function queueWithFiles(
  outbox: Outbox,
  message: OutgoingMessage['payload'],
  kept: LocalFile[],
): void {
  const files = asAlbum(kept);

  outbox.add(SEND, message, files.slice(0, 1));
  for (const file of files.slice(1))
    outbox.add(SEND, { chatId: message.chatId, content: {} }, [file]);
}

function asAlbum(files: LocalFile[]): LocalFile[] {
  const album_id = files.filter(isLocalPicture).length > 1 ? randomUuid() : undefined;

  return files.map(file => (isLocalPicture(file) ? { ...file, album_id } : file));
}
