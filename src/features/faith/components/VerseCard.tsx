import type { Verse } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@shared/components/HeroCard';
import { Text } from '@shared/components/Text';

export function VerseCard({ verse }: { verse: Verse }): ReactNode {
  const { t } = useTranslation();
  const reference = t('faith.reference', { reference: verse.reference });

  return (
    <HeroCard>
      <Text role="heading" variant="overline" color="secondary">
        {t('faith.verse')}
      </Text>
      <Text variant="title">{verse.text}</Text>

      <View className="flex-row items-center gap-2">
        <Text variant="detail" className="flex-1">
          {reference}
        </Text>
      </View>
    </HeroCard>
  );
}
