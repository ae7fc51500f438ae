import { SEND } from '@features/messages';
import type { Routes } from '@shared/navigation/routes';
import { useQueueFiles } from '@shared/outbox/useQueueFiles';
import { useSession } from '@shared/session/useSession';

import { useReplyToId } from './useDraft';

interface SendFiles {
  send: (caption: string) => void;
  phase: 'idle' | 'copying' | 'queued';
}

/** Queues one message a file. The caption and the draft's quote go with the first. */
export function useSendFiles({ conversationId: chatId, files }: Routes['SendFiles']): SendFiles {
  const { outbox, drafts } = useSession();
  const { queue, phase } = useQueueFiles();
  const reply_to_id = useReplyToId(chatId);

  function send(body: string): void {
    queue(files, kept => {
      kept.forEach((file, index) => {
        outbox.add(SEND, { chatId, content: index === 0 ? { body, reply_to_id } : {} }, [file]);
      });
      drafts.change(chatId, { replyToId: undefined });
    });
  }

  return { send, phase };
}
