import { mapAsync } from 'es-toolkit';

import type { LocalFile } from '@shared/device/media';
import { keepFile } from '@shared/outbox/keepFile';
import { useSession } from '@shared/session/useSession';

import { queueWithFiles } from '../store/files';
import type { Send } from '../store/kinds';
import { useMessageEngine } from './useMessageEngine';

export type Recipient = { chatId: string } | { friendId: string };

/** `files` are another app's, and the message goes with the first. */
type SendTo = (recipients: Recipient[], message: Send, files?: LocalFile[]) => Promise<void>;

interface Parcel {
  chatId: string;
  kept: LocalFile[];
}

/** Puts a message in the outbox for every recipient, or for none. */
export function useSendTo(): SendTo {
  const { findOrStart } = useMessageEngine();
  const session = useSession();
  const { outbox, device } = session;

  async function chatIdOf(to: Recipient): Promise<string> {
    return 'chatId' in to ? to.chatId : findOrStart({ kind: 'direct', member_ids: [to.friendId] });
  }

  /** Each entry erases its own file once it has gone, so each chat needs its own copies. */
  async function pack(chatIds: string[], files: LocalFile[]): Promise<Parcel[]> {
    const parcels = chatIds.map((chatId): Parcel => ({ chatId, kept: [] }));

    try {
      for (const { kept } of parcels)
        for (const file of files) kept.push(await keepFile(session, file));
      return parcels;
    } catch (error) {
      for (const copy of parcels.flatMap(({ kept }) => kept)) await device.files.discard(copy);
      throw error;
    }
  }

  return async (recipients, message, files = []) => {
    const parcels = await pack(await mapAsync(recipients, chatIdOf), files);

    for (const { chatId, kept } of parcels) queueWithFiles(outbox, { ...message, chatId }, kept);
  };
}
