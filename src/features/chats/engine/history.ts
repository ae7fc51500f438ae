import type { Message } from '@tapri/contract';

import { chatService } from '../services/chatService';
import {
  shownSpanOf,
  timelineOf,
  withMessages,
  withShownSpan,
  type Chat,
  type Span,
  type Transcript,
} from '../store/chat';
import { updateChat } from '../store/chatStore';
import type { EngineContext } from './context';

/** Fetches the parts of a chat's past that the phone does not hold. */
export interface History {
  loadOlder(chat: Transcript): Promise<void>;
  loadNewer(chat: Transcript): Promise<void>;
  /** Fetches one message, such as a quoted one, without putting it in the timeline. */
  loadMessage(chat: Transcript, messageId: string): Promise<Message>;
  /** Brings a message into the timeline with a page on each side, however far back it is. */
  showAround(chat: Transcript, messageId: string): Promise<void>;
  showNewest(chat: Transcript): void;
}

export function createHistory({ store, api }: EngineContext): History {
  /** What was fetched before a restart may have missed a change, so it is dropped. */
  function apply(asked: Transcript, update: (chat: Chat) => Chat): void {
    updateChat(store, asked.id, chat => (chat.startedAt === asked.startedAt ? update(chat) : chat));
  }

  async function extend(asked: Transcript, end: keyof Span): Promise<void> {
    const edge = shownSpanOf(asked)[end];
    if (!edge) return;

    const page = await chatService.history(
      api,
      asked.id,
      end === 'from' ? { cursor: edge } : { after: edge },
    );

    apply(asked, chat => {
      const span = shownSpanOf(chat);
      const joinsOn = span[end] === edge;

      return joinsOn
        ? withShownSpan(withMessages(chat, page.items), { ...span, [end]: page.next_cursor })
        : chat;
    });
  }

  async function loadMessage(asked: Transcript, messageId: string): Promise<Message> {
    const message = asked.messages[messageId] ?? (await chatService.message(api, messageId));

    apply(asked, chat => withMessages(chat, [message]));
    return message;
  }

  function showNewest(asked: Transcript): void {
    apply(asked, chat => (chat.excerpt ? { ...chat, excerpt: null } : chat));
  }

  async function showAround(asked: Transcript, messageId: string): Promise<void> {
    if (timelineOf(asked).some(message => message.id === messageId)) return;

    const { sent_at } = await loadMessage(asked, messageId);
    if (sent_at >= (asked.completeFrom ?? sent_at)) return showNewest(asked);

    const [older, newer] = await Promise.all([
      chatService.history(api, asked.id, { cursor: sent_at }),
      chatService.history(api, asked.id, { after: sent_at }),
    ]);
    const span = { from: older.next_cursor, to: newer.next_cursor };

    apply(asked, chat => withShownSpan(withMessages(chat, [...older.items, ...newer.items]), span));
  }

  return {
    loadOlder: chat => extend(chat, 'from'),
    loadNewer: chat => extend(chat, 'to'),
    loadMessage,
    showAround,
    showNewest,
  };
}
