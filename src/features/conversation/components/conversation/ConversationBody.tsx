import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  firstUnreadOf,
  unsentMessagesIn,
  useTranscript,
  type Chat,
  type Transcript,
} from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import type { Anchor } from '../../hooks/conversation/useConversation';
import { useMarkRead } from '../../hooks/conversation/useMarkRead';
import { toRows } from '../../store/rows';
import { MessageList } from './MessageList';

interface Props {
  chat: Chat;
  anchor: Anchor | null;
}

export function ConversationBody({ chat, anchor }: Props): ReactNode {
  const transcript = useTranscript(chat.id);
  if (!transcript) return <View className="flex-1" />;

  return <Timeline chat={chat} anchor={anchor} transcript={transcript} />;
}

function Timeline({ chat, anchor, transcript }: Props & { transcript: Transcript }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const unsent = useWaiting(entries => unsentMessagesIn(entries, chat.id));
  const isGroup = chat.kind === 'group';

  // Opening the chat reads it, so the divider's place is taken once, before that.
  const [firstUnreadId] = useState(() => firstUnreadOf(chat, transcript.messages, memberId)?.id);
  useMarkRead(chat, transcript);

  const rows = useMemo(
    () => toRows(transcript, unsent, { memberId, isGroup, firstUnreadId }),
    [transcript, unsent, memberId, isGroup, firstUnreadId],
  );

  if (rows.length === 0 && transcript.from === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon="waving-hand"
          title={t('conversation.noMessages')}
          hint={t('conversation.noMessagesHint')}
        />
      </ScrollBody>
    );
  }

  return (
    <MessageList
      key={`${transcript.restarts}:${anchor?.visit}`}
      transcript={transcript}
      rows={rows}
      anchor={anchor}
    />
  );
}
