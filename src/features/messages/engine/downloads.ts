import type { Attachment } from '@tapri/contract';
import { difference } from 'es-toolkit';

import { imageKeyOf } from '@shared/hooks/useImageQuery';

import { messagesIn, type Page } from '../store/pages';
import type { EngineContext } from './context';

/** Erases the phone's copy of each file whose message has been deleted, or has left the phone. */
export function forgetLostFiles(
  { device, queryClient, log }: EngineContext,
  before: Page[],
  after: Page[],
): void {
  const filesOn = (pages: Page[]): Attachment[] =>
    messagesIn(pages).flatMap(message => message.attachment ?? []);
  const keptIds = filesOn(difference(after, before)).map(file => file.id);

  for (const { id, url } of filesOn(difference(before, after))) {
    if (keptIds.includes(id)) continue;

    device.files
      .forgetDownloads(id)
      .then(() => queryClient.resetQueries({ queryKey: imageKeyOf(url) }))
      .catch(log.failureOf('erasing a download'));
  }
}
