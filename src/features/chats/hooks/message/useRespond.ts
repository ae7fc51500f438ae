import type { Message, ResponseChange } from '@tapri/contract';

import { useChatEngine } from '../useChatEngine';

/** Returns the function that changes the member's reaction to a message, or their paid mark. */
export function useRespond({
  id,
  conversation_id,
}: Message): (change: Omit<ResponseChange, 'message_id'>) => void {
  const { outbox } = useChatEngine();

  return change => outbox.add(conversation_id, { ...change, kind: 'respond', message_id: id });
}
