import type { Attachment } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { EmptyState } from '@shared/components/EmptyState';
import { ErrorState } from '@shared/components/ErrorState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { RemoteImage } from '@shared/components/RemoteImage';

import { useDownload } from '../hooks/useDownload';
import { DownloadBar } from './DownloadBar';
import { Player, usePlayersAllowed } from './Player';
import { Still } from './Still';
import { Swipeable } from './Swipeable';
import { toggleZoom, Zoomable } from './Zoomable';

interface Props {
  file: Attachment;
  onSwipe: (step: number) => void;
  /** The header's buttons. */
  children: ReactNode;
}

/** The small version shows first, and the full one covers it when it comes. */
export function ViewerPage({ file, onSwipe, children }: Props): ReactNode {
  const { t } = useTranslation();
  const full = useDownload(file, 'full', true);
  const small = useDownload(file, 'small', false);
  const zoom = useSharedValue(1);
  const isPhoto = file.kind === 'image';

  function renderBody(): ReactNode {
    const hasSomethingToShow = full.state !== 'failed' || (isPhoto && small.uri);
    if (!hasSomethingToShow) return <ErrorState error={full.error} onRetry={full.start} />;

    return isPhoto ? (
      <Zoomable zoom={zoom} onSwipe={onSwipe}>
        <View accessible role="img" aria-label={file.name} className="flex-1">
          <Still file={file} fit="contain" />
          {full.state === 'held' && <RemoteImage url={file.url} fit="contain" size="full" />}
        </View>
      </Zoomable>
    ) : (
      <Swipeable onSwipe={onSwipe}>
        {full.uri ? <FullVideo uri={full.uri} /> : <Still file={file} fit="contain" />}
      </Swipeable>
    );
  }

  return (
    <>
      <Header title={t(`media.kinds.${file.kind}`)}>
        {isPhoto && (
          <IconButton icon="zoom-in" label={t('media.zoom')} onPress={() => toggleZoom(zoom)} />
        )}
        {children}
      </Header>
      <View className="h-1">{full.state === 'fetching' && <DownloadBar file={file} />}</View>
      <View className="flex-1">{renderBody()}</View>
    </>
  );
}

function FullVideo({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const mayPlay = usePlayersAllowed();
  const [hasFailed, setHasFailed] = useState(false);

  if (!mayPlay)
    return (
      <EmptyState icon="phone-in-talk" title={t('media.kinds.video')} hint={t('media.inCall')} />
    );
  if (hasFailed) return <ErrorState error={null} onRetry={() => setHasFailed(false)} />;

  return (
    <Player
      hasControls
      isPaused={false}
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
    />
  );
}
