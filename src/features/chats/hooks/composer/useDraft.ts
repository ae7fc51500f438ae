import { debounce, throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { useDevice } from '@shared/device/useDevice';

import { TYPING_REPEAT_MS } from '../../engine/typing';
import { useChatEngine } from '../useChatEngine';

const DRAFT_PAUSE_MS = 500;

/** The text lives here, not in the store, so that a keystroke renders only the composer. */
export function useDraft(chatId: string): [text: string, type: (text: string) => void] {
  const engine = useChatEngine();
  const { lifecycle } = useDevice();
  const [text, setText] = useState(() => engine.store.getState().chats[chatId]?.draft ?? '');

  const save = useMemo(
    () => debounce((typed: string) => engine.saveDraft(chatId, typed), DRAFT_PAUSE_MS),
    [engine, chatId],
  );
  const announceTyping = useMemo(
    () => throttle(() => engine.announceTyping(chatId), TYPING_REPEAT_MS, { edges: ['leading'] }),
    [engine, chatId],
  );

  useEffect(() => save.flush, [save]);
  // Android stops timers in the background, and may end the app there.
  useEffect(() => lifecycle.subscribe(save.flush), [lifecycle, save]);

  function type(typed: string): void {
    setText(typed);
    save(typed);

    if (typed) announceTyping();
    else save.flush();
  }

  return [text, type];
}
