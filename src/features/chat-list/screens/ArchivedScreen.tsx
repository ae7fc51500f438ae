import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

import { ChatList } from '../components/ChatList';

export function ArchivedScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('chatList.views.archived.label')} />
      <ChatList view="archived" />
    </Screen>
  );
}
