import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  hasContent,
  SummaryLine,
  TickIcon,
  tickOf,
  unsentMessagesIn,
  useMemberFirstName,
  useSummary,
  useUnsentSummary,
  useWithWaitingChanges,
  type Chat,
  type OutgoingMessage,
} from '@features/messages';
import { Text } from '@shared/components/Text';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

/** A chat's draft, or else its newest message, in one line. */
export function ChatPreview({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const unsent = useWaiting(entries => unsentMessagesIn(entries, chat.id).at(-1));
  const message = useWithWaitingChanges(chat.last_message);
  const draft = useStore(useSession().drafts.store, drafts => drafts[chat.id]?.text.trim());

  if (draft && !unsent?.failure) {
    return (
      <SummaryLine text={draft}>
        <Text variant="label" color="accent">
          {t('chatList.draft')}
        </Text>
      </SummaryLine>
    );
  }

  if (unsent) return <UnsentMessage unsent={unsent} />;

  return message && <LastMessage chat={chat} message={message} />;
}

function UnsentMessage({ unsent }: { unsent: OutgoingMessage }): ReactNode {
  return (
    <SummaryLine {...useUnsentSummary(unsent)}>
      <TickIcon tick={unsent.failure ? 'failed' : 'pending'} />
    </SummaryLine>
  );
}

function LastMessage({ chat, message }: { chat: Chat; message: Message }): ReactNode {
  const summary = useSummary(message);
  const sender = useMemberFirstName(chat.id, message.sender_id);
  const isOwn = message.sender_id === useSession().memberId;
  const isWritten = hasContent(message) && !message.notice;

  return (
    <SummaryLine {...summary}>
      {isWritten && isOwn && <TickIcon tick={tickOf(message, chat.members)} />}
      {isWritten && !isOwn && chat.kind === 'group' && (
        <Text variant="detail" color="secondary" numberOfLines={1} className="max-w-[40%] shrink-0">
          {sender}:
        </Text>
      )}
    </SummaryLine>
  );
}
