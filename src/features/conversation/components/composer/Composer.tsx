import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useVoiceNoteRecorder } from '@features/media';
import { SEND } from '@features/messages';
import { IconButton } from '@shared/components/IconButton';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';

import { useAttachMenu } from '../../hooks/composer/useAttachMenu';
import { useDraft } from '../../hooks/composer/useDraft';
import { useConversationControls } from '../../hooks/conversation/useConversation';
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
  const { outbox } = useSession();
  const { replyTo } = useConversationControls();
  const attach = useAttachMenu(chatId);
  const [text, type] = useDraft(chatId);
  const input = useRef<TextInput>(null);
  const [isMicHeld, setIsMicHeld] = useState(false);

  const recorder = useVoiceNoteRecorder({
    isHidden,
    onSend(file) {
      outbox.add(SEND, { chatId, content: { reply_to_id: replyToId } }, [file]);
      replyTo(undefined);
    },
  });
  const isWriting = recorder.phase === 'idle';

  useDiscardGuard(!isWriting);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function send(body: string): void {
    outbox.add(SEND, { chatId, content: { body, reply_to_id: replyToId } });
    type('');
    replyTo(undefined);
  }

  if (isHidden) return null;

  return (
    <ComposerBar
      ref={input}
      label={t('conversation.composer')}
      value={text}
      onChangeText={isWriting ? type : undefined}
      leading={
        isWriting && (
          <IconButton icon="add" label={t('conversation.attach')} onPress={attach.open} />
        )
      }
      trailing={
        isWriting &&
        text === '' && (
          <IconButton
            icon="photo-camera"
            label={t('conversation.camera')}
            onPress={attach.takePhoto}
          />
        )
      }
      button={{ icon: 'send', label: t('conversation.send') }}
      idleButton={
        <RecordButton recorder={recorder} isHeld={isMicHeld} onHeldChange={setIsMicHeld} />
      }
      cover={!isWriting && <RecordingPill recorder={recorder} isHeld={isMicHeld} />}
      onSubmit={send}
    />
  );
}
