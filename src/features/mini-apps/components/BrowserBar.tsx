import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

interface Props {
  title: string;
  url: string;
  canGoBack: boolean;
  onBack: () => void;
  onReload: () => void;
}

export function BrowserBar({ title, url, canGoBack, onBack, onReload }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="min-h-[68px] flex-row items-center gap-1 px-1">
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />

      <View className="flex-1">
        <Text role="heading" variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {/* The end of a host says whose it is, so that is the part to keep. */}
        <Text variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="head">
          {new URL(url).host}
        </Text>
      </View>

      <IconButton
        icon="arrow-back"
        label={t('miniApps.previousPage')}
        disabled={!canGoBack}
        onPress={onBack}
      />
      <IconButton icon="refresh" label={t('miniApps.reload')} onPress={onReload} />
    </View>
  );
}
