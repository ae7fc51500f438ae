import type { Verse } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@shared/components/HeroCard';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

export function VerseCard({ verse }: { verse: Verse }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  const reference = t('faith.reference', { reference: verse.reference });

  return (
    <HeroCard gradient="lamp">
      <Text role="heading" variant="overline" color="secondary">
        {t('faith.verse')}
      </Text>
      <Text variant="title">{verse.text}</Text>

      <View className="flex-row items-center gap-2">
        <Text variant="detail" className="flex-1">
          {reference}
        </Text>
        <IconButton
          icon="share"
          label={t('faith.shareVerse')}
          className="-m-2"
          onPress={() =>
            void links.shareText(`${verse.text}\n\n${reference}`).catch(toast.showError)
          }
        />
      </View>
    </HeroCard>
  );
}
