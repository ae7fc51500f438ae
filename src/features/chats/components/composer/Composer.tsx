import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useVoiceNoteRecorder } from '@features/media';
import { IconButton } from '@shared/components/IconButton';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';

import { useAttachMenu } from '../../hooks/composer/useAttachMenu';
import { useDraft } from '../../hooks/composer/useDraft';
import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useChatEngine } from '../../hooks/useChatEngine';
import { ComposerBar } from './ComposerBar';
import { RecordButton } from './RecordButton';
import { RecordingPill } from './RecordingPill';

interface Props {
  chatId: string;
  replyToId?: string;
  isHidden: boolean;
}

export function Composer({ chatId, replyToId, isHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatEngine();
  const { clearTarget } = useConversationControls();
  const attach = useAttachMenu(chatId, replyToId);
  const [text, type] = useDraft(chatId);
  const input = useRef<TextInput>(null);
  const [isMicHeld, setIsMicHeld] = useState(false);
  // The mic takes the place of Send, where the second tap of a double tap must not start it.
  const isMicReady = useDebounced(text.trim() === '');

  const recorder = useVoiceNoteRecorder({
    isHidden,
    onSend(file) {
      outbox.add(chatId, { kind: 'send', content: { reply_to_id: replyToId }, file });
      clearTarget();
    },
  });
  const isWriting = recorder.phase === 'idle';

  useDiscardGuard(!isWriting);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function send(body: string): void {
    outbox.add(chatId, { kind: 'send', content: { body, reply_to_id: replyToId } });
    type('');
    clearTarget();
  }

  if (isHidden) return null;

  return (
    <ComposerBar
      ref={input}
      label={t('chats.composer')}
      value={text}
      onChangeText={isWriting ? type : undefined}
      leading={
        isWriting && <IconButton icon="add" label={t('chats.attach')} onPress={attach.open} />
      }
      trailing={
        isWriting &&
        text === '' && (
          <IconButton icon="photo-camera" label={t('chats.camera')} onPress={attach.takePhoto} />
        )
      }
      button={{ icon: 'send', label: t('chats.send') }}
      idleButton={
        <RecordButton
          recorder={recorder}
          isReady={isMicReady}
          isHeld={isMicHeld}
          onHeldChange={setIsMicHeld}
        />
      }
      cover={!isWriting && <RecordingPill recorder={recorder} isHeld={isMicHeld} />}
      onSubmit={send}
    />
  );
}
