import {
  PUSHED_MESSAGES,
  type Message,
  type PushPayload,
  type UnreadMessage,
} from '@tapri/contract';

import { createMessageEngine, hasContent, memberOf, type Chat } from '@features/messages';
import type { Session } from '@shared/session/session';

import { preferencesQuery } from '../services/preferenceService';
import type { Presenter } from './presenter';

/** A phone in front gets no pushes about chats, so it makes them from the chats' own events. */
export function followChatsInFront(
  session: Session,
  { unreadIn }: Presenter,
  present: (make: () => Promise<PushPayload | null>) => void,
): void {
  const { api, socket, device, scope, queryClient, memberId } = session;
  const { store, catchUp } = session.engineOf(createMessageEngine);

  async function pushAbout(message: Message, has_news: boolean): Promise<PushPayload | null> {
    const { id, conversation_id } = message;
    const chat = store.getState().chats[conversation_id];
    const shown = unreadIn(conversation_id);
    if (!chat || !(has_news ? isNews(message, chat) : shown.some(line => line.id === id)))
      return null;

    const { messages, show_previews } = await queryClient.fetchQuery(preferencesQuery(api));
    const lines = messages && hasContent(message) ? [lineOf(message, chat, show_previews)] : [];
    const unread = has_news
      ? [...shown, ...lines].slice(-PUSHED_MESSAGES)
      : shown.flatMap(line => (line.id === id ? lines : line));

    return { kind: 'chat', conversation_id, title: chat.title, has_news, unread };
  }

  function isNews(message: Message, chat: Chat): boolean {
    const isFromAnother = message.sender_id !== memberId && !message.notice;
    const isMention = message.mentions?.some(({ profile_id }) => profile_id === memberId) ?? false;

    return isFromAnother && hasContent(message) && (isMention || !chat.preferences.muted);
  }

  function presentInFront(make: () => Promise<PushPayload | null>): void {
    if (device.lifecycle.getState().isInFront) present(make);
  }

  const subscriptions = [
    socket.on('message.new', message =>
      presentInFront(async () => {
        // The first message of a chat comes before the phone knows that chat.
        if (!store.getState().chats[message.conversation_id]) await catchUp.run();

        return pushAbout(message, true);
      }),
    ),
    socket.on('message.updated', message => presentInFront(() => pushAbout(message, false))),
    socket.on('receipt', ({ conversation_id, profile_id, last_read_at }) => {
      if (profile_id !== memberId || !last_read_at) return;

      presentInFront(() => Promise.resolve({ kind: 'chat_read', conversation_id, last_read_at }));
    }),
  ];
  subscriptions.forEach(scope.onClose);
}

function lineOf(message: Message, chat: Chat, hasPreview: boolean): UnreadMessage {
  const { id, sent_at, sender_id, body, card, attachment, post_id } = message;
  const line = { id, sent_at, sender_name: memberOf(chat, sender_id)?.profile.display_name ?? '' };
  if (!hasPreview) return { ...line, preview: null };

  const file_kind = attachment?.waveform ? 'voice' : (attachment?.kind ?? (post_id && 'post'));
  return { ...line, preview: body ?? '', card_kind: card?.kind, file_kind };
}
