import { useSession } from '@shared/session/useSession';

import { SEND, WITHDRAW, type OutgoingMessage } from '../store/kinds';

interface UnsentActions {
  edit: (outgoing: OutgoingMessage, body: string) => void;
  remove: (outgoing: OutgoingMessage) => void;
}

/** A pending message may reach the server at any moment. These hold whether or not it has. */
export function useUnsentActions(): UnsentActions {
  const { outbox } = useSession();

  return {
    edit: ({ id, payload }, body) =>
      outbox.amend(SEND, id, { ...payload, content: { ...payload.content, body }, isEdited: true }),
    remove({ id, payload, failure }) {
      if (!failure) outbox.add(WITHDRAW, { chatId: payload.chatId, client_id: id });
      outbox.discard(id);
    },
  };
}
