import { useState } from 'react';

import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import { firstUnreadOf } from '../store/marks';
import { unsentMessagesIn } from '../store/outgoing';
import { toRows, type Row } from '../store/rows';
import { useChatState } from './useChatEngine';

export function useRows(chat: Chat): Row[] {
  const { memberId } = useSession();
  const unsent = useChatState(state => unsentMessagesIn(state.outbox, chat.id));

  // Opening the chat reads it, so the divider's place is taken once, before that.
  const [firstUnreadId] = useState(() => firstUnreadOf(chat, memberId)?.id);

  return toRows(chat, unsent, { memberId, firstUnreadId });
}
