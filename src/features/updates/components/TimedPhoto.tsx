import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { fitOf, Hitch, type PostVideoProps } from '@features/posts';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useImageQuery } from '@shared/hooks/useImageQuery';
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
  const imageQuery = useImageQuery();
  const image = useQuery(imageQuery(file.url, 'small'));

  useStillTimer({ isPaused: isPaused || !image.isSuccess, onProgress, onEnd });

  return (
    <View className="absolute inset-0 justify-center">
      <RemoteImage url={file.url} fit={fitOf(file)} />
      <RemoteImage url={file.url} fit={fitOf(file)} size="full" />
      {image.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
      {children}
      {image.isError && (
        <Hitch text={errorText(image.error)} onRetry={() => void image.refetch()} />
      )}
    </View>
  );
}
