import type { Message } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useChatEngine } from '../../hooks/useChatEngine';
import { ComposerBar } from './ComposerBar';

export function Editor({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatEngine();
  const { clearTarget } = useConversationControls();
  const [text, setText] = useState(message.body ?? '');

  useDiscardGuard(text !== message.body);

  function save(body: string): void {
    if (body !== message.body)
      outbox.add(message.conversation_id, { kind: 'edit', message_id: message.id, body });
    clearTarget();
  }

  return (
    <ComposerBar
      autoFocus
      label={t('chats.editing')}
      value={text}
      onChangeText={setText}
      button={{ icon: 'check', label: t('chats.save') }}
      onSubmit={save}
    />
  );
}
