import type { Attachment } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ErrorState } from '@shared/components/ErrorState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { ProgressBar } from '@shared/components/ProgressBar';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useSession } from '@shared/session/useSession';

import { useOpenFile } from '../hooks/useOpenFile';
import { Player } from './Player';
import { toggleZoom, Zoomable } from './Zoomable';

interface Props {
  file: Attachment;
  onSwipe: (step: number) => void;
}

export function ViewerPage({ file, onSwipe }: Props): ReactNode {
  const { t } = useTranslation();
  const { open, progress } = useOpenFile(file);
  const zoom = useSharedValue(1);

  return (
    <>
      <Header title={t(`media.kinds.${file.kind}`)}>
        {file.kind === 'image' && (
          <IconButton icon="zoom-in" label={t('media.zoom')} onPress={() => toggleZoom(zoom)} />
        )}
        <IconButton icon="share" label={t('media.share')} onPress={open} />
      </Header>
      {progress !== null && <ProgressBar share={progress} label={t('media.downloading')} />}

      {file.kind === 'image' ? (
        <Zoomable zoom={zoom} onSwipe={onSwipe}>
          <View accessible role="img" aria-label={file.name} className="flex-1">
            <RemoteImage url={file.url} fit="contain" />
            <RemoteImage url={file.url} fit="contain" size="full" />
          </View>
        </Zoomable>
      ) : (
        <FullVideo url={file.url} />
      )}
    </>
  );
}

function FullVideo({ url }: { url: string }): ReactNode {
  const { sourceOf } = useSession();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <ErrorState error={null} onRetry={() => setHasFailed(false)} />;

  return (
    <Player
      hasControls
      isPaused={false}
      source={sourceOf(url)}
      style={{ flex: 1 }}
      onError={() => setHasFailed(true)}
    />
  );
}
