import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileCard, LocalPreview } from '@features/media';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { LocalFile } from '@shared/device/media';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@shared/navigation/routes';

import { ComposerBar } from '../components/composer/ComposerBar';
import { useSendFiles } from '../hooks/composer/useSendFiles';

export function SendFilesScreen({ route }: ScreenProps<'SendFiles'>): ReactNode {
  const { t } = useTranslation();
  const { files } = route.params;
  const { send, phase } = useSendFiles(route.params);
  const [caption, setCaption] = useState('');

  useLeaveWhenSaved({ isStarted: caption.trim() !== '', isSaved: phase === 'queued' });

  return (
    <Screen>
      <Header title={t('conversation.sendFiles', { count: files.length })} />

      <ScrollBody>
        <View className="grow justify-center gap-3">
          {files.map(file => (
            <Preview key={file.uri} file={file} />
          ))}
        </View>
      </ScrollBody>

      <Footer>
        <ComposerBar
          mayBeEmpty
          label={t('conversation.caption')}
          value={caption}
          onChangeText={setCaption}
          button={{
            icon: 'send',
            label: t('conversation.send'),
            isBusy: phase !== 'idle',
          }}
          onSubmit={send}
        />
      </Footer>
    </Screen>
  );
}

function Preview({ file }: { file: LocalFile }): ReactNode {
  const aspectRatio = file.width && file.height ? file.width / file.height : undefined;

  return (
    <View className="overflow-hidden rounded-card bg-surface" style={{ aspectRatio }}>
      {aspectRatio ? <LocalPreview file={file} fit="contain" /> : <FileCard file={file} />}
    </View>
  );
}
