import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useSession } from '@shared/session/useSession';

import type { Anchor } from '../../hooks/conversation/useConversation';
import { useChatState } from '../../hooks/useChatEngine';
import { transcriptOf, type Chat } from '../../store/chat';
import { firstUnreadOf } from '../../store/marks';
import { unsentMessagesIn } from '../../store/outgoing';
import { toRows } from '../../store/rows';
import { MessageList } from './MessageList';

interface Props {
  chat: Chat;
  anchor: Anchor | null;
}

export function ConversationBody({ chat, anchor }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const transcript = useShallow(transcriptOf)(chat);
  const unsent = useChatState(state => unsentMessagesIn(state.outbox, chat.id));

  // Opening the chat reads it, so the divider's place is taken once, before that.
  const [firstUnreadId] = useState(() => firstUnreadOf(chat, memberId)?.id);

  const rows = useMemo(
    () => toRows(transcript, unsent, { memberId, firstUnreadId }),
    [transcript, unsent, memberId, firstUnreadId],
  );

  if (rows.length === 0 && transcript.completeFrom === null) {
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
      key={`${transcript.startedAt}:${anchor?.visit}`}
      transcript={transcript}
      rows={rows}
      anchor={anchor}
    />
  );
}
