import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { Fact } from '../components/Fact';
import { FactGroup } from '../components/FactGroup';

export function StoredDataScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('settings.stored.title')} />

      <ScrollBody>
        <Text color="secondary">{t('settings.stored.intro')}</Text>
        <FactGroup title={t('settings.stored.onServer')}>
          <Fact name="account" icon="person" />
          <Fact name="messages" icon="chat-bubble" />
          <Fact name="posts" icon="image" />
          <Fact name="health" icon="favorite" />
          <Fact name="reports" icon="flag" />
        </FactGroup>
        <FactGroup title={t('settings.stored.onPhone')}>
          <Fact name="phoneCopy" icon="smartphone" />
        </FactGroup>
        <FactGroup title={t('settings.stored.never')}>
          <Fact name="callMedia" icon="call" />
          <Fact name="contacts" icon="contacts" />
          <Fact name="location" icon="place" />
        </FactGroup>
      </ScrollBody>
    </Screen>
  );
}
