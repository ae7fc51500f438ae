import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

import { useChat } from '../hooks/useChat';
import type { Chat } from '../store/chat';

interface Props {
  chatId: string;
  children: (chat: Chat) => ReactNode;
}

/** A screen about one chat, from which the member can be removed at any moment. */
export function ChatScreenFrame({ chatId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const chat = useChat(chatId);

  if (chat) return <Screen>{children(chat)}</Screen>;

  return (
    <Screen>
      <Header />
      <EmptyState
        icon="speaker-notes-off"
        title={t('messages.gone')}
        hint={t('messages.goneHint')}
      />
    </Screen>
  );
}
