import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { TYPING_REPEAT_MS, useMessageEngine } from '@features/messages';
import { useSession } from '@shared/session/useSession';

const SAVE_INTERVAL_MS = 500;

/** The text lives here, not in the store, so that a keystroke renders only the composer. */
export function useDraft(chatId: string): [text: string, type: (text: string) => void] {
  const engine = useMessageEngine();
  const { drafts, device } = useSession();
  const [text, setText] = useState(() => drafts.store.getState()[chatId]?.text ?? '');

  const save = useMemo(
    () => throttle((typed: string) => drafts.change(chatId, { text: typed }), SAVE_INTERVAL_MS),
    [drafts, chatId],
  );
  const announceTyping = useMemo(
    () => throttle(() => engine.announceTyping(chatId), TYPING_REPEAT_MS, { edges: ['leading'] }),
    [engine, chatId],
  );

  // The words of a refused edit come back this way.
  useEffect(
    () =>
      drafts.store.subscribe((now, before) => {
        const saved = now[chatId]?.text ?? '';
        if (saved !== (before[chatId]?.text ?? '')) setText(saved);
      }),
    [drafts, chatId],
  );
  useEffect(() => save.flush, [save]);
  // Android stops timers in the background, and may end the app there.
  useEffect(() => device.lifecycle.subscribe(save.flush), [device, save]);

  function type(typed: string): void {
    setText(typed);
    save(typed);

    if (typed) announceTyping();
    else save.flush();
  }

  return [text, type];
}

/** The message that the chat's draft answers. */
export function useReplyToId(chatId: string): string | undefined {
  return useStore(useSession().drafts.store, drafts => drafts[chatId]?.replyToId);
}
