import { mapAsync } from 'es-toolkit';

import { useSession } from '@shared/session/useSession';

import { SEND, type Send } from '../store/kinds';
import { useMessageEngine } from './useMessageEngine';

export type Recipient = { chatId: string } | { friendId: string };

type SendTo = (recipients: Recipient[], message: Send) => Promise<void>;

/** Puts a message in the outbox for every recipient or, if a direct chat can't start, for none. */
export function useSendTo(): SendTo {
  const { findOrStart } = useMessageEngine();
  const { outbox } = useSession();

  async function chatIdOf(to: Recipient): Promise<string> {
    return 'chatId' in to ? to.chatId : findOrStart({ kind: 'direct', member_ids: [to.friendId] });
  }

  return async (recipients, message) => {
    for (const chatId of await mapAsync(recipients, chatIdOf)) {
      outbox.add(SEND, { ...message, chatId });
    }
  };
}
