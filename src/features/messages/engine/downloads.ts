import type { Message } from '@tapri/contract';
import { difference, differenceBy } from 'es-toolkit';

import { downloadQuery, forgetDownloads } from '@shared/services/downloads';

import { messagesIn, type Page } from '../store/pages';
import type { EngineContext } from './context';

// Scrolling back through a chat should not fetch its old notes.
const NEW_NOTE_MS = 3 * 24 * 60 * 60_000;

/** Fetches the voice notes that have arrived, and erases the files whose messages have gone. */
export function followFiles(context: EngineContext, before: Page[], after: Page[]): void {
  const { queryClient, clock, log } = context;
  const were = messagesIn(difference(before, after));
  const are = messagesIn(difference(after, before));
  const fileIdOf = (message: Message): string | undefined => message.attachment?.id;

  for (const { attachment } of differenceBy(were, are, fileIdOf)) {
    if (attachment)
      forgetDownloads(context, attachment.id).catch(log.failureOf('erasing a download'));
  }

  for (const { attachment, sent_at } of differenceBy(are, were, fileIdOf)) {
    if (attachment?.waveform && clock.now() - Date.parse(sent_at) < NEW_NOTE_MS)
      void queryClient.prefetchQuery(downloadQuery(context, attachment, 'full'));
  }
}
