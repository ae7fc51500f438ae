import type { Attachment } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  DownloadBar,
  formatBytes,
  Player,
  Still,
  useDownload,
  useDownloadsByItself,
  useNetwork,
  usePlayersAllowed,
} from '@features/media';
import { Button } from '@shared/components/Button';
import type { VideoProps } from '@shared/device/media';
import { useErrorText } from '@shared/i18n/useErrorText';
import { colors } from '@shared/theme/tokens';

import { fitOf } from '../fit';
import { Hitch } from './Hitch';

// A minute that the app has converted is about 11 MB.
const OVERSIZED_BYTES = 15 * 1024 * 1024;

export interface PostVideoProps extends Pick<
  VideoProps,
  'isPaused' | 'isMuted' | 'loops' | 'onInterrupted' | 'onEnd'
> {
  file: Attachment;
  /** False for a video that is ready only in case the phone holds it. */
  mayFetch?: boolean;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  /** What takes taps. It lies over the video, and under Play and Retry. */
  children: ReactNode;
}

/** A full-screen video. It plays from the download cache, and shows its poster until then. */
export function PostVideo({
  file,
  mayFetch = true,
  onProgress,
  children,
  ...player
}: PostVideoProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const mayPlay = usePlayersAllowed();
  const isChosen = useDownloadsByItself('clips');
  const isCostly = useNetwork() === 'mobile' && file.size_bytes > OVERSIZED_BYTES;
  const { uri, state, error, start } = useDownload(
    file,
    'full',
    mayFetch && mayPlay && isChosen && !isCostly,
  );
  const [isUnplayable, setIsUnplayable] = useState(false);

  function renderStatus(): ReactNode {
    if (!mayPlay) return <Hitch text={t('posts.inCall')} />;
    if (isUnplayable)
      return <Hitch text={t('common.failed')} onRetry={() => setIsUnplayable(false)} />;
    if (state === 'failed') return <Hitch text={errorText(error)} onRetry={start} />;
    if (state === 'fetching') return <Fetching file={file} />;
    if (state !== 'absent' || !mayFetch) return null;

    const label = t('media.playFor', { size: formatBytes(file.size_bytes) });
    return <Button className="self-center" icon="play-arrow" label={label} onPress={start} />;
  }

  return (
    <View className="absolute inset-0 justify-center">
      <Still file={file} fit={fitOf(file)} />
      {uri !== undefined && !isUnplayable ? (
        <Player
          {...player}
          source={{ uri }}
          fit={fitOf(file)}
          style={StyleSheet.absoluteFill}
          onProgress={seconds => onProgress(seconds / (file.duration_s || 1))}
          onError={() => setIsUnplayable(true)}
        />
      ) : (
        <View className="absolute inset-0 bg-ground/60" />
      )}
      {children}
      {renderStatus()}
    </View>
  );
}

function Fetching({ file }: { file: Attachment }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="pointer-events-none w-24 gap-4 self-center">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      <DownloadBar file={file} />
    </View>
  );
}
