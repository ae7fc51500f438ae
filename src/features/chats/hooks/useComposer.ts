import { bodySchema, fitsInMessage } from '@tapri/contract';
import { debounce, throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { useToast } from '@shared/components/Toast';

import { TYPING_REPEAT_MS } from '../engine/typing';
import type { Chat } from '../store/chat';
import { useChatEngine } from './useChatEngine';

const DRAFT_PAUSE_MS = 500;

interface Composer {
  text: string;
  isTooLong: boolean;
  canSend: boolean;
  type: (text: string) => void;
  send: () => void;
}

/** The text lives here, not in the store, so that a keystroke renders only the composer. */
export function useComposer({ id, draft }: Chat): Composer {
  const engine = useChatEngine();
  const toast = useToast();
  const [text, setText] = useState(draft);

  const saveDraft = useMemo(
    () => debounce((typed: string) => engine.saveDraft(id, typed), DRAFT_PAUSE_MS),
    [engine, id],
  );
  const announceTyping = useMemo(
    () => throttle(() => engine.announceTyping(id), TYPING_REPEAT_MS, { edges: ['leading'] }),
    [engine, id],
  );

  useEffect(() => saveDraft.flush, [saveDraft]);

  function type(typed: string): void {
    setText(typed);
    saveDraft(typed);
    if (typed) announceTyping();
  }

  function send(): void {
    const body = bodySchema.safeParse(text);
    if (!body.success) return toast.showError(body.error.issues[0]?.message);

    engine.outbox.add({ conversation_id: id, body: body.data });
    type('');
    saveDraft.flush();
  }

  const isTooLong = !fitsInMessage(text.trim());
  return { text, isTooLong, canSend: text.trim() !== '' && !isTooLong, type, send };
}
