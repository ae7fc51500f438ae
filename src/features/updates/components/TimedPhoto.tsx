import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Still, useDownload } from '@features/media';
import { fitOf, Hitch, type PostVideoProps } from '@features/posts';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useErrorText } from '@shared/i18n/useErrorText';
import { colors } from '@shared/theme/tokens';

import { useStillTimer } from '../hooks/useStillTimer';

/** A photo, whose time starts once it has loaded. */
export function TimedPhoto({
  file,
  isPaused,
  onProgress,
  onEnd,
  children,
}: PostVideoProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const image = useDownload(file, 'small', true);

  useStillTimer({ isPaused: isPaused || image.state !== 'held', onProgress, onEnd });

  return (
    <View className="absolute inset-0 justify-center">
      <Still file={file} fit={fitOf(file)} />
      <RemoteImage url={file.url} fit={fitOf(file)} size="full" />
      {image.state === 'fetching' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
      {children}
      {image.state === 'failed' && <Hitch text={errorText(image.error)} onRetry={image.start} />}
    </View>
  );
}
