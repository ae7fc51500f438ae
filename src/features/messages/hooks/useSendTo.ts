import { mapAsync } from 'es-toolkit';

import type { LocalFile } from '@shared/device/media';
import { useSession } from '@shared/session/useSession';

import { SEND, type Send } from '../store/kinds';
import { useMessageEngine } from './useMessageEngine';

export type Recipient = { chatId: string } | { friendId: string };

/** `files` are another app's, and the message goes with the first. */
type SendTo = (recipients: Recipient[], message: Send, files?: LocalFile[]) => Promise<void>;

/** Puts a message in the outbox for every recipient or, if a direct chat can't start, for none. */
export function useSendTo(): SendTo {
  const { findOrStart } = useMessageEngine();
  const { outbox, device } = useSession();

  async function chatIdOf(to: Recipient): Promise<string> {
    return 'chatId' in to ? to.chatId : findOrStart({ kind: 'direct', member_ids: [to.friendId] });
  }

  /** Each entry erases its own file once it has gone, so each chat needs its own copies. */
  async function prepare(
    to: Recipient,
    files: LocalFile[],
  ): Promise<{ chatId: string; kept: LocalFile[] }> {
    return {
      chatId: await chatIdOf(to),
      kept: await mapAsync(files, file => device.files.keep(file)),
    };
  }

  return async (recipients, message, files = []) => {
    for (const { chatId, kept } of await mapAsync(recipients, to => prepare(to, files))) {
      outbox.add(SEND, { ...message, chatId }, kept.slice(0, 1));
      for (const file of kept.slice(1)) outbox.add(SEND, { content: {}, chatId }, [file]);
    }
  };
}
