import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

import type { factsEn } from '../locales/facts';

/** One point about a member's data, in plain words. */
export function Fact({ name, icon }: { name: keyof typeof factsEn; icon: IconName }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible className="flex-row gap-3">
      <Icon name={icon} size={22} color="secondary" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t(`settings.facts.${name}.title`)}</Text>
        <Text variant="detail" color="secondary">
          {t(`settings.facts.${name}.text`)}
        </Text>
      </View>
    </View>
  );
}
