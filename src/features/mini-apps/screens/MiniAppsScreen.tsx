import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { MiniAppCard } from '../components/MiniAppCard';
import { useMiniApps } from '../hooks/useMiniApps';

export function MiniAppsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMiniApps();

  return (
    <Screen>
      <Header title={t('miniApps.title')} />

      <ScrollBody>
        <QueryView query={query} skeleton="cards">
          {apps =>
            apps.length === 0 ? (
              <EmptyState icon="apps" title={t('miniApps.empty')} hint={t('miniApps.emptyHint')} />
            ) : (
              apps.map(app => <MiniAppCard key={app.id} app={app} />)
            )
          }
        </QueryView>
        <Note>{t('miniApps.privacy')}</Note>
      </ScrollBody>
    </Screen>
  );
}
