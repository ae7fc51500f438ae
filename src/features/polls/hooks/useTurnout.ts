import type { Message } from '@tapri/contract';
import { union } from 'es-toolkit';

import { useChatState } from '@features/messages';

/** `everyone` leaves out those who joined after the poll, since they cannot see it. */
export function useTurnout(chatId: string, message?: Message): { voted: number; everyone: number } {
  const voterIds = (message?.responses ?? [])
    .filter(response => response.choices)
    .map(response => response.profile_id);

  const everyone = useChatState(({ chats }) => {
    const askedIds = (chats[chatId]?.members ?? [])
      .filter(member => !message || member.joined_at <= message.sent_at)
      .map(member => member.profile_id);

    return union(askedIds, voterIds).length;
  });

  return { voted: voterIds.length, everyone };
}
