import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { fitOf, Hitch, type PostVideoProps } from '@features/posts';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useIsInFront } from '@shared/device/useDevice';
import { useImageQuery } from '@shared/hooks/useImageQuery';
import { useErrorText } from '@shared/i18n/useErrorText';
import { colors } from '@shared/theme/tokens';

const PHOTO_MS = 5000;
const TICK_MS = 250;

/** Plays a photo as if it were a video of five seconds, which start once it has loaded. */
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
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const shownMs = useRef(0);
  const isRunning = image.isSuccess && !isPaused && isFocused && isInFront;

  const tick = useEffectEvent(() => {
    shownMs.current += TICK_MS;

    if (shownMs.current > PHOTO_MS) onEnd?.();
    else onProgress(shownMs.current / PHOTO_MS);
  });

  useEffect(() => {
    if (!isRunning) return;

    tick();
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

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
