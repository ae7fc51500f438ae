import { without } from 'es-toolkit';

import type { EngineContext } from './context';

/** A typist repeats the event this often, and counts as typing for a little longer. */
export const TYPING_REPEAT_MS = 3000;
const TYPING_SHOWN_MS = 5000;

export function followTyping({ store, socket, scope }: EngineContext): void {
  function setTyping(chatId: string, profileId: string, isTyping: boolean): void {
    const { typing } = store.getState();
    const typists = typing[chatId] ?? [];
    if (typists.includes(profileId) === isTyping) return;

    const updated = isTyping ? [...typists, profileId] : without(typists, profileId);
    store.setState({ typing: { ...typing, [chatId]: updated } });
  }

  scope.onClose(
    socket.on('typing', ({ conversation_id, profile_id }) => {
      setTyping(conversation_id, profile_id, true);
      scope.schedule(`typing:${conversation_id}:${profile_id}`, TYPING_SHOWN_MS, () =>
        setTyping(conversation_id, profile_id, false),
      );
    }),
  );
  scope.onClose(
    socket.on('message.new', message =>
      setTyping(message.conversation_id, message.sender_id, false),
    ),
  );
}
