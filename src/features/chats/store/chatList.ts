import { orderBy } from 'es-toolkit';

import type { Chat } from './chat';
import type { ChatState } from './chatStore';
import { unsentMessagesIn } from './outgoing';

/** Newest first. A chat in which nobody has written yet is left out. */
export function listedChats({ chats, outbox }: ChatState): Chat[] {
  const written = Object.values(chats).filter(
    chat => chat.revision > 0 || unsentMessagesIn(outbox, chat.id).at(-1),
  );

  function activeAt(chat: Chat): string {
    const writtenAt = unsentMessagesIn(outbox, chat.id).at(-1)?.writtenAt ?? '';
    return writtenAt > chat.active_at ? writtenAt : chat.active_at;
  }

  return orderBy(written, [activeAt], ['desc']);
}
