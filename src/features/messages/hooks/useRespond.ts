import type { Message, ResponseChange } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import { RESPOND } from '../store/kinds';

/** Returns the function that changes the member's reaction to a message, or their paid mark. */
export function useRespond({
  id,
  conversation_id,
}: Message): (change: Omit<ResponseChange, 'message_id'>) => void {
  const { outbox } = useSession();

  return change => outbox.add(RESPOND, { ...change, chatId: conversation_id, message_id: id });
}
