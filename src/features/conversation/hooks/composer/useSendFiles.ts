import { queueWithFiles } from '@features/messages';
import type { LocalFile } from '@shared/device/media';
import { useQueueFiles } from '@shared/outbox/useQueueFiles';
import { useSession } from '@shared/session/useSession';

import { useReplyToId } from './useDraft';

interface SendFiles {
  send: (files: LocalFile[], choices: { body: string; isHd: boolean }) => void;
  phase: 'idle' | 'copying' | 'queued';
}

/** Queues one message a file. The caption and the draft's quote go with the first. */
export function useSendFiles(chatId: string): SendFiles {
  const { outbox, drafts } = useSession();
  const { queue, phase } = useQueueFiles();
  const reply_to_id = useReplyToId(chatId);

  return {
    phase,
    send(files, { body, isHd }) {
      queue(files, kept => {
        const toSend = isHd ? kept.map(inHd) : kept;

        queueWithFiles(outbox, { chatId, content: { body, reply_to_id } }, toSend);
        drafts.change(chatId, { replyToId: undefined });
      });
    },
  };
}

function inHd(file: LocalFile): LocalFile {
  return file.shrinkTo ? { ...file, shrinkTo: 'hd' } : file;
}
