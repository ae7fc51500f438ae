import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useVoiceNoteRecorder } from '@features/media';
import { SEND, type Send } from '@features/messages';
import { IconButton } from '@shared/components/IconButton';
import type { LocalFile } from '@shared/device/media';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';

import { useAttachMenu } from '../../hooks/composer/useAttachMenu';
import { useDraft } from '../../hooks/composer/useDraft';
import { useTrays } from '../../hooks/composer/useTrays';
import { useConversationControls } from '../../hooks/conversation/useConversation';
import { ComposerBar } from './ComposerBar';
import { RecordButton } from './RecordButton';
import { RecordingPill } from './RecordingPill';

interface Props {
  chatId: string;
  replyToId?: string;
  isHidden: boolean;
}

export const Composer = memo(function Composer({ chatId, replyToId, isHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { replyTo } = useConversationControls();
  const attach = useAttachMenu(chatId);
  const [text, type] = useDraft(chatId);
  const input = useRef<TextInput>(null);
  const [isMicHeld, setIsMicHeld] = useState(false);

  const trays = useTrays(send);
  const recorder = useVoiceNoteRecorder({ isHidden, onSend: file => send({}, [file]) });
  const isWriting = recorder.phase === 'idle';

  useDiscardGuard(!isWriting);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function send(content: Send['content'], files?: LocalFile[]): void {
    outbox.add(SEND, { chatId, content: { ...content, reply_to_id: replyToId } }, files);
    replyTo(undefined);
  }

  function sendText(body: string): void {
    send({ body });
    type('');
  }

  if (isHidden) return null;

  const shortcuts = (
    <View className="flex-row">
      {trays.buttons}
      <IconButton icon="photo-camera" label={t('conversation.camera')} onPress={attach.takePhoto} />
    </View>
  );

  return (
    <>
      {trays.openTray}
      <ComposerBar
        ref={input}
        chatId={chatId}
        label={t('conversation.composer')}
        value={text}
        onChangeText={isWriting ? type : undefined}
        onFocus={trays.close}
        leading={
          isWriting && (
            <IconButton icon="add" label={t('conversation.attach')} onPress={attach.open} />
          )
        }
        trailing={isWriting && text === '' && shortcuts}
        button={{ icon: 'send', label: t('conversation.send') }}
        idleButton={
          <RecordButton recorder={recorder} isHeld={isMicHeld} onHeldChange={setIsMicHeld} />
        }
        cover={!isWriting && <RecordingPill recorder={recorder} isHeld={isMicHeld} />}
        onSubmit={sendText}
      />
    </>
  );
});
