import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryLine } from '@features/messages';

export function ForwardedLabel(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="px-2 pb-0.5 pt-1">
      <SummaryLine icon="shortcut" text={t('conversation.forwarded')} />
    </View>
  );
}
