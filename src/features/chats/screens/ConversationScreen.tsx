import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { ConversationFooter } from '../components/ConversationFooter';
import { ConversationHeader } from '../components/ConversationHeader';
import { MessageList } from '../components/MessageList';
import { useOpenChat } from '../hooks/useOpenChat';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const chat = useOpenChat(route.params.conversationId);

  if (!chat) {
    return (
      <Screen>
        <Header />
        <EmptyState icon="speaker-notes-off" title={t('chats.gone')} hint={t('chats.goneHint')} />
      </Screen>
    );
  }

  return (
    <Screen key={chat.id}>
      <ConversationHeader chat={chat} />
      <MessageList chat={chat} />
      <ConversationFooter chat={chat} />
    </Screen>
  );
}
