import { useEffect, useRef } from 'react';

import { unsentMessagesIn } from '@features/messages';
import type { OutboxState } from '@shared/outbox/savedEntries';
import { useSession } from '@shared/session/useSession';

import { useConversationControls } from './useConversation';
import type { Place } from './usePlace';

const MESSAGES_THAT_MAY_NOT_FIT = 8;

/** Sending from further back goes to the end, where the message is. */
export function useJumpOnSend(chatId: string, isAway: boolean): void {
  const { store } = useSession().outbox;
  const { jumpToNewest } = useConversationControls();

  useEffect(() => {
    const countUnsent = ({ entries }: OutboxState): number =>
      unsentMessagesIn(entries, chatId).length;

    return store.subscribe((state, before) => {
      if (isAway && countUnsent(state) > countUnsent(before)) jumpToNewest();
    });
  }, [store, chatId, isAway, jumpToNewest]);
}

/** A list that follows its end would skip what came all at once, or while nobody looked. */
export function useJumpOnBacklog(place: Place, unreadCount: number, isAway: boolean): void {
  const { jumpToUnread } = useConversationControls();
  const countBefore = useRef(place.unreadCount);

  useEffect(() => {
    const hasGrown = unreadCount > countBefore.current;

    countBefore.current = unreadCount;
    if (hasGrown && unreadCount >= MESSAGES_THAT_MAY_NOT_FIT && !isAway) jumpToUnread();
  }, [unreadCount, isAway, jumpToUnread]);
}
