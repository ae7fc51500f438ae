import {
  nameMentions,
  PUSHED_MESSAGES,
  withNames,
  type Message,
  type NotificationPreferences,
  type PushPayload,
  type UnreadMessage,
} from '@tapri/contract';

import { createMessageEngine, hasContent, memberOf, type Chat } from '@features/messages';
import type { Session } from '@shared/session/session';

import { PREFERENCES_KEY, preferencesQuery } from '../services/preferenceService';
import type { Presenter } from './presenter';

const WHILE_UNKNOWN = { messages: true, show_previews: false };

/** The server sends no push about a message that the phone has, so the phone makes its own. */
export function followLiveChats(
  session: Session,
  { unreadIn }: Presenter,
  present: (make: () => Promise<PushPayload | null>) => void,
): void {
  const { api, socket, scope, queryClient, memberId } = session;
  const { store, catchUp } = session.engineOf(createMessageEngine);
  const announcedAlbumIds = new Set<string>();

  async function pushAboutNew(message: Message): Promise<PushPayload | null> {
    const { id, conversation_id, attachment } = message;

    // The first message of a chat comes before the phone knows that chat.
    if (!store.getState().chats[conversation_id]) await catchUp.run();
    const chat = store.getState().chats[conversation_id];
    if (!chat || !isNews(message, chat, memberId)) return null;

    const albumId = attachment?.album_id;
    const has_news = !albumId || !announcedAlbumIds.has(albumId);
    if (albumId) announcedAlbumIds.add(albumId);

    const earlier = unreadIn(conversation_id).filter(line => line.id !== id);
    const unread = [...earlier, ...(await linesOf(message, chat))].slice(-PUSHED_MESSAGES);

    return { kind: 'chat', conversation_id, title: chat.title, has_news, unread };
  }

  async function pushAboutChanged(message: Message): Promise<PushPayload | null> {
    const { id, conversation_id } = message;
    const chat = store.getState().chats[conversation_id];
    const shown = unreadIn(conversation_id);
    if (!chat || !shown.some(line => line.id === id)) return null;

    const lines = await linesOf(message, chat);
    const unread = shown.flatMap(line => (line.id === id ? lines : line));

    return { kind: 'chat', conversation_id, title: chat.title, has_news: false, unread };
  }

  /** One line, or none for a message that should not show. */
  async function linesOf(message: Message, chat: Chat): Promise<UnreadMessage[]> {
    await queryClient.prefetchQuery(preferencesQuery(api));
    const { messages, show_previews } =
      queryClient.getQueryData<NotificationPreferences>(PREFERENCES_KEY) ?? WHILE_UNKNOWN;

    return messages && hasContent(message) ? [lineOf(message, chat, show_previews)] : [];
  }

  const subscriptions = [
    socket.on('message.new', message => present(() => pushAboutNew(message))),
    socket.on('message.updated', message => present(() => pushAboutChanged(message))),
    socket.on('receipt', ({ conversation_id, profile_id, last_read_at }) => {
      if (profile_id === memberId && last_read_at)
        present(() => Promise.resolve({ kind: 'chat_read', conversation_id, last_read_at }));
    }),
  ];
  subscriptions.forEach(scope.onClose);
}

function isNews(message: Message, chat: Chat, memberId: string): boolean {
  const isFromAnother = message.sender_id !== memberId && !message.notice;
  const isMention = message.mentions?.some(({ profile_id }) => profile_id === memberId) ?? false;

  return isFromAnother && hasContent(message) && (isMention || !chat.preferences.muted);
}

function lineOf(message: Message, chat: Chat, hasPreview: boolean): UnreadMessage {
  const { id, sent_at, sender_id, body, mentions = [], card, attachment, post_id } = message;
  const nameOf = (profileId: string): string | undefined =>
    memberOf(chat, profileId)?.profile.display_name;
  const line = { id, sent_at, sender_name: nameOf(sender_id) ?? '' };
  if (!hasPreview) return { ...line, preview: null };

  const preview = withNames(body ?? '', nameMentions(mentions, nameOf));
  const file_kind = attachment?.waveform ? 'voice' : (attachment?.kind ?? (post_id && 'post'));
  return { ...line, preview, card_kind: card?.kind, file_kind };
}
