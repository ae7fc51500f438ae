import { useSession } from '@shared/session/useSession';

import { SEND, WITHDRAW, type OutgoingMessage } from '../store/kinds';

interface UnsentActions {
  edit: (body: string) => void;
  remove: () => void;
}

/** A pending message may reach the server at any moment. These hold whether or not it has. */
export function useUnsentActions({ id, payload, failure }: OutgoingMessage): UnsentActions {
  const { outbox } = useSession();

  return {
    edit: body =>
      outbox.amend(SEND, id, { ...payload, content: { ...payload.content, body }, isEdited: true }),
    remove() {
      if (!failure) outbox.add(WITHDRAW, { chatId: payload.chatId, client_id: id });
      outbox.discard(id);
    },
  };
}
