import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleList } from '@features/friends';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('settings.privacy.blocked')} />
      <CircleList circle="blocked" />
    </Screen>
  );
}
