import type { Message } from '@tapri/contract';
import { memo, type ReactNode } from 'react';

import { useSession } from '@shared/session/useSession';

import { useChatState } from '../hooks/useChatEngine';
import { tickOf } from '../store/marks';
import { Bubble } from './Bubble';

export const MessageRow = memo(function MessageRow({ message }: { message: Message }): ReactNode {
  const isOwn = message.sender_id === useSession().memberId;
  const tick = useChatState(({ chats }) =>
    isOwn ? tickOf(message, chats[message.conversation_id]?.members ?? []) : null,
  );

  return <Bubble body={message.body ?? ''} time={message.sent_at} tick={tick} />;
});
