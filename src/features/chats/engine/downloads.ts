import { attachmentIdOf } from '@tapri/contract';
import { difference } from 'es-toolkit';

import { imageKeyOf } from '@shared/hooks/useImageQuery';

import type { Chat } from '../store/chat';
import type { EngineContext } from './context';

/** Erases the phone's copy of a file when its message is deleted or its chat goes. */
export function forgetLostFiles({ store, files, queryClient, scope }: EngineContext): void {
  function forget({ fileUrls }: Chat, after: Chat | undefined): void {
    if (fileUrls === after?.fileUrls) return;

    for (const url of difference(Object.values(fileUrls), Object.values(after?.fileUrls ?? {}))) {
      void files
        .forgetDownloads(attachmentIdOf(url))
        .then(() => queryClient.resetQueries({ queryKey: imageKeyOf(url) }));
    }
  }

  scope.onClose(
    store.subscribe(({ chats }, before) => {
      if (chats === before.chats) return;

      for (const chat of Object.values(before.chats)) forget(chat, chats[chat.id]);
    }),
  );
}
