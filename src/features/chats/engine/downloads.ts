import type { Chat } from '../store/chat';
import type { EngineContext } from './context';

/** Erases the phone's copy of a file when its message is deleted or its chat goes. */
export function forgetLostFiles({ store, files, scope }: EngineContext): void {
  function forget(before: Chat, after: Chat | undefined): void {
    if (before.messages === after?.messages) return;

    for (const { id, attachment } of Object.values(before.messages)) {
      if (attachment && !after?.messages[id]?.attachment) void files.forgetDownloads(attachment.id);
    }
  }

  scope.onClose(
    store.subscribe(({ chats }, before) => {
      if (chats === before.chats) return;

      for (const chat of Object.values(before.chats)) forget(chat, chats[chat.id]);
    }),
  );
}
