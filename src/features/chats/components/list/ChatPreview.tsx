import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';
import { firstNameOf } from '@shared/utils/names';

import { summaryOfUnsent, useSummary } from '../../hooks/message/useSummary';
import { useChat } from '../../hooks/useChat';
import { useChatState } from '../../hooks/useChatEngine';
import { useMemberName } from '../../hooks/useMemberName';
import { lastMessageOf, type Chat } from '../../store/chat';
import { tickOf } from '../../store/marks';
import { hasContent } from '../../store/messageActions';
import { unsentMessagesIn } from '../../store/outgoing';
import { SummaryLine } from '../message/SummaryLine';
import { TickIcon } from '../message/TickIcon';

/** A chat's draft, or else its newest message, in one line. */
export function ChatPreview({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation();
  const chat = useChat(chatId);
  const unsent = useChatState(state => unsentMessagesIn(state.outbox, chatId).at(-1));
  const message = chat && lastMessageOf(chat);
  const draft = chat?.draft.trim();

  if (draft && !unsent?.failure) {
    return (
      <SummaryLine text={draft}>
        <Text variant="label" color="accent">
          {t('chats.draft')}
        </Text>
      </SummaryLine>
    );
  }

  if (unsent) {
    return (
      <SummaryLine {...summaryOfUnsent(t, unsent)}>
        <TickIcon tick={unsent.failure ? 'failed' : 'pending'} />
      </SummaryLine>
    );
  }

  return message && <LastMessage chat={chat} message={message} />;
}

function LastMessage({ chat, message }: { chat: Chat; message: Message }): ReactNode {
  const summary = useSummary(message);
  const sender = useMemberName(chat.id, message.sender_id);
  const isOwn = message.sender_id === useSession().memberId;
  const isWritten = hasContent(message) && !message.notice;

  return (
    <SummaryLine {...summary}>
      {isWritten && isOwn && <TickIcon tick={tickOf(message, chat.members)} />}
      {isWritten && !isOwn && chat.kind === 'group' && (
        <Text variant="detail" color="secondary" numberOfLines={1} className="max-w-[40%] shrink-0">
          {firstNameOf(sender)}:
        </Text>
      )}
    </SummaryLine>
  );
}
