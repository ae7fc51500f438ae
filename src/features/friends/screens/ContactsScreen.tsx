import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

import { ContactMatches } from '../components/ContactMatches';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('friends.contacts.title')} />
      <ContactMatches />
    </Screen>
  );
}
