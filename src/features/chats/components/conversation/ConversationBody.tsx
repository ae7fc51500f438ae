import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';

import type { Anchor } from '../../hooks/useConversation';
import { useRows } from '../../hooks/useRows';
import type { Chat } from '../../store/chat';
import { MessageList } from './MessageList';

export function ConversationBody({
  chat,
  anchor,
}: {
  chat: Chat;
  anchor: Anchor | null;
}): ReactNode {
  const { t } = useTranslation();
  const rows = useRows(chat);

  if (rows.length === 0 && chat.completeFrom === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon="waving-hand"
          title={t('chats.noMessages')}
          hint={t('chats.noMessagesHint')}
        />
      </ScrollBody>
    );
  }

  return (
    <MessageList
      key={`${chat.startedAt}:${anchor?.visit}`}
      chat={chat}
      rows={rows}
      anchor={anchor}
    />
  );
}
