import { useState } from 'react';

import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import type { Routes } from '@shared/navigation/routes';

import { useChatEngine } from '../useChatEngine';

interface SendFiles {
  send: (caption: string) => void;
  phase: 'idle' | 'copying' | 'queued';
}

/** Queues one message a file. The caption and the quote go with the first. */
export function useSendFiles({ conversationId, files, replyToId }: Routes['SendFiles']): SendFiles {
  const device = useDevice();
  const { outbox } = useChatEngine();
  const toast = useToast();
  // Not a mutation, whose status comes a moment too late to stop a double tap.
  const [phase, setPhase] = useState<SendFiles['phase']>('idle');

  async function send(body: string): Promise<void> {
    setPhase('copying');

    try {
      const kept = await Promise.all(files.map(file => device.files.keep(file)));

      kept.forEach((file, index) => {
        const content = index === 0 ? { body, reply_to_id: replyToId } : {};
        outbox.add(conversationId, { kind: 'send', content, file });
      });
      setPhase('queued');
    } catch (error) {
      toast.showError(error);
      setPhase('idle');
    }
  }

  return { send: caption => void send(caption), phase };
}
