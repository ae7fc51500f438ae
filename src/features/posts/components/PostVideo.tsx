import type { Attachment } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Player, usePlayersAllowed } from '@features/media';
import type { VideoProps } from '@shared/device/media';
import { useIsOnline } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';
import { colors } from '@shared/theme/tokens';

import { fitOf } from '../fit';
import { Hitch } from './Hitch';

export interface PostVideoProps extends Pick<
  VideoProps,
  'isPaused' | 'isMuted' | 'loops' | 'onEnd'
> {
  file: Attachment;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  /** What takes taps. It lies over the video, and under Retry. */
  children: ReactNode;
}

/** A full-screen video, with a spinner until it has loaded and Retry if it fails. */
export function PostVideo({ file, onProgress, children, ...player }: PostVideoProps): ReactNode {
  const { t } = useTranslation();
  const { sourceOf } = useSession();
  const mayPlay = usePlayersAllowed();
  const isOnline = useIsOnline();
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');

  return (
    <View className="absolute inset-0 justify-center">
      {state !== 'failed' && (
        <Player
          {...player}
          source={sourceOf(file.url)}
          fit={fitOf(file)}
          style={StyleSheet.absoluteFill}
          onLoad={() => setState('ready')}
          onProgress={seconds => onProgress(seconds / (file.duration_s || 1))}
          onError={() => setState('failed')}
        />
      )}
      {mayPlay && state === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
      {!mayPlay && <Hitch text={t('posts.inCall')} />}
      {children}
      {mayPlay && state === 'failed' && (
        <Hitch
          text={isOnline ? t('common.failed') : t('errors.offline')}
          onRetry={() => setState('loading')}
        />
      )}
    </View>
  );
}
