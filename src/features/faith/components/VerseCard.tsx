import type { Verse } from '@tapri/contract';
import { compact } from 'es-toolkit';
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
  const { original, transliteration, text, reference, credit } = verse;
  const source = credit ? `${reference} · ${credit}` : t('faith.reference', { reference });
  const whole = compact([original, transliteration, text, source]).join('\n\n');

  return (
    <HeroCard gradient="lamp">
      <Text role="heading" variant="overline" color="secondary">
        {t('faith.verse')}
      </Text>
      {original !== undefined && <Text variant="title">{original}</Text>}
      {transliteration !== undefined && (
        <Text variant="detail" color="secondary">
          {transliteration}
        </Text>
      )}
      <Text variant={original ? 'body' : 'title'}>{text}</Text>

      <View className="flex-row items-center gap-2">
        <Text variant="detail" className="flex-1">
          {source}
        </Text>
        <IconButton
          icon="share"
          label={t('faith.shareVerse')}
          className="-m-2"
          onPress={() => void links.shareText(whole).catch(toast.showError)}
        />
      </View>
    </HeroCard>
  );
}
