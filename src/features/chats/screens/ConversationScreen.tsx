import type { ReactNode } from 'react';

import type { Routes, ScreenProps } from '@shared/navigation/routes';

import { ChatScreenFrame } from '../components/ChatScreenFrame';
import { ConversationBody } from '../components/conversation/ConversationBody';
import { ConversationFooter } from '../components/conversation/ConversationFooter';
import { ConversationHeader } from '../components/conversation/ConversationHeader';
import { VoicePlayback } from '../components/voice/VoicePlayback';
import { ConversationContext, useConversation } from '../hooks/conversation/useConversation';
import { useOpenChat } from '../hooks/conversation/useOpenChat';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  // A notification can send this screen to another chat, which must inherit nothing.
  return <Conversation key={route.params.conversationId} {...route.params} />;
}

function Conversation({ conversationId, messageId }: Routes['Conversation']): ReactNode {
  const { target, anchor, controls } = useConversation(conversationId, messageId);

  useOpenChat(conversationId);

  return (
    <ChatScreenFrame chatId={conversationId}>
      {chat => (
        <ConversationContext value={controls}>
          <ConversationHeader chat={chat} />
          <VoicePlayback chat={chat}>
            <ConversationBody chat={chat} anchor={anchor} />
          </VoicePlayback>
          <ConversationFooter chat={chat} target={target} />
        </ConversationContext>
      )}
    </ChatScreenFrame>
  );
}
