import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useSession } from '@shared/session/useSession';

import { useChatState } from '../../hooks/useChatEngine';
import type { Anchor } from '../../hooks/useConversation';
import { transcriptOf, type Chat } from '../../store/chat';
import { firstUnreadOf } from '../../store/marks';
import { unsentMessagesIn } from '../../store/outgoing';
import { toRows } from '../../store/rows';
import { MessageList } from './MessageList';

interface Props {
  chat: Chat;
  anchor: Anchor | null;
}

export function ConversationBody({ chat, anchor: latestAnchor }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();

  // Opening the chat reads it, so the divider's place is taken once, before that.
  const [firstUnreadId] = useState(() => firstUnreadOf(chat, memberId)?.id);

  // Deferred, so that a burst of messages shares a few renders and never holds up typing.
  const transcript = useDeferredValue(useShallow(transcriptOf)(chat));
  const unsent = useDeferredValue(useChatState(state => unsentMessagesIn(state.outbox, chat.id)));
  const anchor = useDeferredValue(latestAnchor);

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
