import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../device/useDevice';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-highest px-4 py-1.5"
    >
      <Icon name="cloud-off" size={16} />
      <Text variant="badge">{t('errors.offline')}</Text>
    </View>
  );
}
