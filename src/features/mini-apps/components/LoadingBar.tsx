import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Lies over the top of the page, so that nothing moves when it goes. */
export function LoadingBar({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);

  if (percent >= 100) return null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute left-0 top-0 h-1 min-w-8 rounded-r-full bg-accent"
      style={{ width: `${percent}%` }}
    />
  );
}
