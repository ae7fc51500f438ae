import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { ErrorState } from '@shared/components/ErrorState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { ProgressBar } from '@shared/components/ProgressBar';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useImageQuery } from '@shared/hooks/useImageQuery';
import { useSession } from '@shared/session/useSession';
import { colors } from '@shared/theme/tokens';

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

      <View className="flex-1">
        {file.kind === 'image' ? (
          <FullPhoto file={file} zoom={zoom} onSwipe={onSwipe} />
        ) : (
          <FullVideo url={file.url} />
        )}
      </View>
    </>
  );
}

/** The small version shows first, and the full one covers it when it comes. */
function FullPhoto({ file, zoom, onSwipe }: Props & { zoom: SharedValue<number> }): ReactNode {
  const { t } = useTranslation();
  const imageQuery = useImageQuery();
  const { error, isPending, refetch } = useQuery(imageQuery(file.url, 'small'));

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (isPending)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.secondary}
        className="flex-1"
      />
    );

  return (
    <Zoomable zoom={zoom} onSwipe={onSwipe}>
      <View accessible role="img" aria-label={file.name} className="flex-1">
        <RemoteImage url={file.url} fit="contain" />
        <RemoteImage url={file.url} fit="contain" size="full" />
      </View>
    </Zoomable>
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
