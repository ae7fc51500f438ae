import type { Message, ResponseChange } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import { RESPOND } from '../store/kinds';

type Respond = (change: Omit<ResponseChange, 'message_id'>) => void;

/** Returns the function that changes the member's reaction or answer to a message, once it is sent. */
export function useRespond(message: Message | undefined): Respond {
  const { outbox } = useSession();

  return change => {
    if (message)
      outbox.add(RESPOND, { ...change, chatId: message.conversation_id, message_id: message.id });
  };
}
