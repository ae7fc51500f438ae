import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@tapri/contract';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { useChatState, useMessageEngine } from '@features/messages';
import { useIsInFront } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

// Each mark goes to every member, so none is sent for the rows that a scroll passes.
const SCROLL_PAUSE_MS = 500;

/** Reads a chat up to the lowest message on screen, while the app is in front. */
export function useMarkRead(chatId: string, lowest: Message | undefined): void {
  const { markRead } = useMessageEngine();
  const { memberId } = useSession();
  const hasUnread = useChatState(({ chats }) => Boolean(chats[chatId]?.unread_count));
  const isNewest = useChatState(({ chats }) => chats[chatId]?.last_message?.id === lowest?.id);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isWanted = isFocused && isInFront && (hasUnread || lowest?.sender_id !== memberId);

  const markAtPause = useMemo(() => debounce(markRead, SCROLL_PAUSE_MS), [markRead]);
  useEffect(() => markAtPause.flush, [markAtPause]);

  useEffect(() => {
    if (!lowest || !isWanted) return;

    markAtPause(lowest);
    if (isNewest) markAtPause.flush();
  }, [markAtPause, lowest, isWanted, isNewest]);
}
