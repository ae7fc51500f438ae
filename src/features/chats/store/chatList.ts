import { orderBy } from 'es-toolkit';

import type { Chat } from './chat';
import type { ChatState } from './chatStore';
import { lastOutgoingIn } from './outgoing';

/** Newest first. A chat in which nobody has written yet is left out. */
export function listedChats({ chats, outbox }: ChatState): Chat[] {
  const written = Object.values(chats).filter(
    chat => chat.revision > 0 || lastOutgoingIn(outbox, chat.id),
  );

  function activeAt(chat: Chat): string {
    const writtenAt = lastOutgoingIn(outbox, chat.id)?.writtenAt ?? '';
    return writtenAt > chat.active_at ? writtenAt : chat.active_at;
  }

  return orderBy(written, [activeAt], ['desc']);
}
