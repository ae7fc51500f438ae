import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';

import { CaseCard } from '../components/CaseCard';
import { useCases } from '../hooks/useReports';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const cases = useCases();

  return (
    <Screen>
      <Header title={t('moderation.queue')} />

      <PagedListView
        list={cases}
        skeleton="posts"
        renderItem={({ item }) => <CaseCard item={item} />}
        empty={
          <EmptyState
            icon="shield"
            title={t('moderation.empty')}
            hint={t('moderation.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
