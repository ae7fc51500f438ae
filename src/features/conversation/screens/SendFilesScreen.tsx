import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickedFiles } from '@features/attachments';
import { Chip } from '@shared/components/Chip';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@shared/navigation/routes';

import { ComposerBar } from '../components/composer/ComposerBar';
import { useSendFiles } from '../hooks/composer/useSendFiles';

export function SendFilesScreen({ route }: ScreenProps<'SendFiles'>): ReactNode {
  const { t } = useTranslation();
  const { send, phase } = useSendFiles(route.params.conversationId);
  const [files, setFiles] = useState(route.params.files);
  const [isHd, setIsHd] = useState(false);
  const [caption, setCaption] = useState('');
  const hasPhotoToShrink = files.some(file => file.shrinkTo && file.mime.startsWith('image/'));

  useLeaveWhenSaved({ isStarted: caption.trim() !== '', isSaved: phase === 'queued' });

  return (
    <Screen>
      <Header title={t('conversation.sendFiles', { count: files.length })}>
        {hasPhotoToShrink && (
          <Chip
            role="checkbox"
            label={t('conversation.hd')}
            isSelected={isHd}
            onPress={() => setIsHd(!isHd)}
          />
        )}
      </Header>

      <PickedFiles files={files} onChange={setFiles} />

      <Footer>
        <ComposerBar
          chatId={route.params.conversationId}
          mayBeEmpty
          label={t('conversation.caption')}
          value={caption}
          onChangeText={setCaption}
          button={{
            icon: 'send',
            label: t('conversation.send'),
            isBusy: phase !== 'idle',
          }}
          onSubmit={body => send(files, { body, isHd })}
        />
      </Footer>
    </Screen>
  );
}
