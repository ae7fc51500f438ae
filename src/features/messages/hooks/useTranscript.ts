import type { Attachment, Message } from '@tapri/contract';
import { useEffect, useMemo } from 'react';

import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { waitingChangesIn, withWaitingChanges } from '../store/outgoing';
import { END, messagesIn, overlap, START } from '../store/pages';
import { useChatState, useMessageEngine } from './useMessageEngine';

/** The unbroken run of messages that a conversation shows. A receipt changes none of it. */
export interface Transcript {
  chatId: string;
  messages: Message[];
  /** The time before which there may be more. Null at the start of the chat. */
  from: number | null;
  hasNewer: boolean;
  /** Changes when the run is replaced by another that does not join on to it. */
  restarts: number;
}

/** Keeps a chat's history in memory for as long as the caller is mounted. */
export function useOpenChat(chatId: string): void {
  const { history } = useMessageEngine();

  useEffect(() => history.open(chatId), [history, chatId]);
}

/** With the member's unsent changes applied. Null until the open chat has been read from disk. */
export function useTranscript(chatId: string): Transcript | null {
  const { memberId } = useSession();
  const changes = useWaiting(entries => waitingChangesIn(entries, chatId));
  const shown = useChatState(({ histories }) => histories[chatId]?.shown);
  const restarts = useChatState(({ histories }) => histories[chatId]?.restarts ?? 0);
  const pages = useChatState(
    ({ histories }) => histories[chatId]?.pages.filter(page => shown && overlap(page, shown)) ?? [],
  );

  return useMemo(() => {
    if (!shown) return null;

    const messages = messagesIn(pages).flatMap(
      message => withWaitingChanges(message, changes, memberId) ?? [],
    );
    const from = shown.from === START ? null : shown.from;
    return { chatId, messages, from, hasNewer: shown.to !== END, restarts };
  }, [chatId, pages, shown, restarts, changes, memberId]);
}

/** Whether a file's message is still among those of the open chat. */
export function useHoldsFile(chatId: string, fileId: string | undefined): boolean {
  return useChatState(
    ({ histories }) =>
      fileId !== undefined &&
      messagesIn(histories[chatId]?.pages ?? []).some(message => message.attachment?.id === fileId),
  );
}

/** Returns the function that lists the files of the open chat in which a file is shown. */
export function useFilesAround(): (file: Attachment) => Attachment[] {
  const { store } = useMessageEngine();

  return file =>
    Object.values(store.getState().histories)
      .map(({ pages, shown }) => (shown ? messagesIn(pages, shown) : []))
      .map(messages => messages.flatMap(message => message.attachment ?? []))
      .find(files => files.some(({ id }) => id === file.id)) ?? [file];
}
