import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';

import { useChatState } from '../hooks/useChatEngine';
import { lastMessageOf, type Chat } from '../store/chat';
import { tickOf, type Tick } from '../store/marks';
import { lastOutgoingIn } from '../store/outgoing';
import { TickIcon } from './TickIcon';

/** A chat's newest message in one line. */
export function ChatPreview({ chat }: { chat: Chat }): ReactNode {
  const { memberId } = useSession();
  const outgoing = useChatState(state => lastOutgoingIn(state.outbox, chat.id));
  const message = lastMessageOf(chat);

  if (outgoing)
    return <Line tick={outgoing.failure ? 'failed' : 'pending'} text={outgoing.message.body} />;
  if (!message) return null;

  return (
    <Line
      tick={message.sender_id === memberId ? tickOf(message, chat.members) : null}
      text={message.body}
    />
  );
}

function Line({ tick, text }: { tick: Tick | null; text: string | null }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      {tick && <TickIcon tick={tick} />}
      <Text variant="detail" color="secondary" numberOfLines={1} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
