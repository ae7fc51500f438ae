import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { HeroCard } from '@shared/components/HeroCard';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/useDevice';
import type { ScreenProps } from '@shared/navigation/routes';

import { Credits } from '../components/Credits';
import { LinkRow } from '../components/LinkRow';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { info } = useDevice();

  return (
    <Screen>
      <Header title={t('settings.about.title')} />

      <ScrollBody>
        <HeroCard gradient="chai">
          <Text variant="display">{t('settings.about.appName')}</Text>
          <Text variant="detail">{t('settings.about.version', { version: info.appVersion })}</Text>
        </HeroCard>
        <RowGroup>
          <LinkRow
            icon="shield"
            color="success"
            title={t('settings.stored.title')}
            onPress={() => navigation.navigate('StoredData')}
          />
        </RowGroup>
        <Credits />
      </ScrollBody>
    </Screen>
  );
}
