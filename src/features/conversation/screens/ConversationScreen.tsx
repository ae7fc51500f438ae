import type { ReactNode } from 'react';

import { VoicePlayback } from '@features/attachments';
import { ChatScreenFrame } from '@features/messages';
import { PinnedBar } from '@features/pins';
import type { Routes, ScreenProps } from '@shared/navigation/routes';

import { ConversationBody } from '../components/conversation/ConversationBody';
import { ConversationFooter } from '../components/conversation/ConversationFooter';
import { ConversationHeader } from '../components/conversation/ConversationHeader';
import { SelectionHeader } from '../components/selection/SelectionHeader';
import { ConversationContext, useConversation } from '../hooks/conversation/useConversation';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  // A notification can send this screen to another chat, which must inherit nothing.
  return <Conversation key={route.params.conversationId} {...route.params} />;
}

function Conversation({ conversationId, messageId }: Routes['Conversation']): ReactNode {
  const { editing, place, separatedIds, isSelecting, controls } = useConversation(
    conversationId,
    messageId,
  );

  return (
    <ChatScreenFrame chatId={conversationId}>
      {chat => (
        <ConversationContext value={controls}>
          {isSelecting ? <SelectionHeader chat={chat} /> : <ConversationHeader chat={chat} />}
          <PinnedBar chat={chat} onJump={controls.jumpTo} />
          <VoicePlayback chatId={chat.id}>
            <ConversationBody chat={chat} place={place} separatedIds={separatedIds} />
          </VoicePlayback>
          <ConversationFooter chat={chat} editing={editing} />
        </ConversationContext>
      )}
    </ChatScreenFrame>
  );
}
