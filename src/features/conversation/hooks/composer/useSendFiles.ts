import { v4 as randomUuid } from 'uuid';

import { SEND } from '@features/messages';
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
        asAlbum(kept).forEach((file, index) => {
          const content = index === 0 ? { body, reply_to_id } : {};
          const shrinkTo = isHd && file.shrinkTo ? 'hd' : file.shrinkTo;

          outbox.add(SEND, { chatId, content }, [{ ...file, shrinkTo }]);
        });
        drafts.change(chatId, { replyToId: undefined });
      });
    },
  };
}

function asAlbum(files: LocalFile[]): LocalFile[] {
  const pictures = files.filter(file => /^(image|video)\//.test(file.mime));
  const album_id = pictures.length > 1 ? randomUuid() : undefined;

  return files.map(file => (pictures.includes(file) ? { ...file, album_id } : file));
}
