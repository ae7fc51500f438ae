import { mapAsync } from 'es-toolkit';

import type { Send } from '../../store/outgoing';
import { useChatEngine } from '../useChatEngine';

export type Recipient = { chatId: string } | { friendId: string };

type SendTo = (recipients: Recipient[], message: Omit<Send, 'kind'>) => Promise<void>;

/** Puts a message in the outbox for every recipient or, if a direct chat can't start, for none. */
export function useSendTo(): SendTo {
  const { findOrStart, outbox } = useChatEngine();

  async function chatIdOf(to: Recipient): Promise<string> {
    return 'chatId' in to ? to.chatId : findOrStart({ kind: 'direct', member_ids: [to.friendId] });
  }

  return async (recipients, message) => {
    for (const chatId of await mapAsync(recipients, chatIdOf)) {
      outbox.add(chatId, { ...message, kind: 'send' });
    }
  };
}
