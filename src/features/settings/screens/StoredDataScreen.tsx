import { WHAT_IS_STORED } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { Facts } from '../components/Facts';

export function StoredDataScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('settings.stored.title')} />

      <ScrollBody>
        <Text color="secondary">{t('settings.stored.intro')}</Text>
        <Facts groups={WHAT_IS_STORED} />
      </ScrollBody>
    </Screen>
  );
}
