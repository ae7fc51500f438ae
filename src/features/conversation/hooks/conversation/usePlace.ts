import { useEffect, useMemo, useRef, useState } from 'react';

import {
  unreadAfterOf,
  unreadCountOf,
  useChatState,
  useMessageEngine,
  useOpenChat,
} from '@features/messages';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

export type Target = { kind: 'newest' } | { kind: 'unread' } | { kind: 'message'; id: string };

/** Where the list was last sent. */
export interface Place {
  target: Target;
  /** Tells two jumps to one target apart. */
  visit: number;
  /** Those of the transcript in which the target was found. */
  restarts: number;
  /** As it was known when the target was chosen. */
  unreadCount: number;
  /** Where the divider goes. Reading does not move it. */
  unreadAfter: string | null;
}

export interface Jumps {
  jumpTo: (messageId: string) => void;
  jumpToUnread: () => void;
  jumpToNewest: () => void;
  /** The member has gone to the end, so the message that the chat was opened at is done with. */
  forgetOpenedAt: () => void;
}

/** Opens a chat at a message, else at the first unread, else at its end. Null while it is found. */
export function usePlace(chatId: string, openAtId: string | undefined): [Place | null, Jumps] {
  const { history, store } = useMessageEngine();
  const { memberId, log } = useSession();
  const toast = useToast();
  const restarts = useChatState(({ histories }) => histories[chatId]?.restarts ?? 0);
  const [place, setPlace] = useState<Place | null>(null);
  const visits = useRef(0);
  /** The message that the chat was opened at, until the member goes to its end. */
  const wantedId = useRef(openAtId);

  const { openAt, jumps } = useMemo(() => {
    async function moveTo(
      target: Target,
      showing: Promise<void>,
      unreadAfter?: string,
    ): Promise<void> {
      const visit = ++visits.current;
      const unreadCount = unreadCountOf(store.getState().chats[chatId]);

      await showing;
      if (visit !== visits.current) return;

      const found = {
        target,
        visit,
        unreadCount,
        restarts: store.getState().histories[chatId]?.restarts ?? 0,
      };
      setPlace(last => ({ ...found, unreadAfter: unreadAfter ?? last?.unreadAfter ?? null }));
    }

    function moveToMessage(id: string): Promise<void> {
      return moveTo({ kind: 'message', id }, history.showAround(chatId, id));
    }

    function forgetOpenedAt(): void {
      wantedId.current = undefined;
    }

    function jumpToNewest(): void {
      forgetOpenedAt();
      moveTo({ kind: 'newest' }, history.showNewest(chatId)).catch(toast.showError);
    }

    function jumpToUnread(): void {
      const chat = store.getState().chats[chatId];
      const after = chat && unreadAfterOf(chat, memberId);
      if (!after) return jumpToNewest();

      // Offline, the first unread message that the phone holds has to do.
      const showing = history.showAfter(chatId, after).catch(log.failureOf('finding the unread'));
      setPlace(null);
      void moveTo({ kind: 'unread' }, showing, after);
    }

    function openAt(messageId: string | undefined): void {
      if (!messageId) return jumpToUnread();

      moveToMessage(messageId).catch((error: unknown) => {
        toast.showError(error);
        jumpToUnread();
      });
    }

    const jumpTo = (id: string): void => void moveToMessage(id).catch(toast.showError);
    return { openAt, jumps: { jumpTo, jumpToUnread, jumpToNewest, forgetOpenedAt } };
  }, [history, store, log, toast, chatId, memberId]);

  useOpenChat(chatId);
  useEffect(() => {
    wantedId.current = openAtId;
  }, [openAtId]);
  // A catch-up that replaces the transcript takes the place with it.
  useEffect(() => openAt(wantedId.current), [openAt, openAtId, restarts]);

  return [place?.restarts === restarts ? place : null, jumps];
}
