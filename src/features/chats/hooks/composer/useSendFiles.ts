import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import type { Routes } from '@shared/navigation/routes';

import { useChatEngine } from '../useChatEngine';

/** Queues one message a file. The caption and the quote go with the first. */
export function useSendFiles({
  conversationId,
  files,
  replyToId,
}: Routes['SendFiles']): UseMutationResult<void, unknown, string> {
  const device = useDevice();
  const { outbox } = useChatEngine();
  const toast = useToast();

  return useMutation({
    async mutationFn(body) {
      const kept = await Promise.all(files.map(file => device.files.keep(file)));

      kept.forEach((file, index) => {
        const content = index === 0 ? { body, reply_to_id: replyToId } : {};
        outbox.add(conversationId, { kind: 'send', content, file });
      });
    },
    onError: toast.showError,
  });
}
