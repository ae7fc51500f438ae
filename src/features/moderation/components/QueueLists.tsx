import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';

import { useCases, useDecisions } from '../hooks/useQueue';
import type { DecisionList } from '../services/queueService';
import { CaseCard } from './CaseCard';
import { DecisionCard } from './DecisionCard';

export function Cases(): ReactNode {
  return (
    <PagedListView
      list={useCases()}
      skeleton="posts"
      // The list recycles its cards, and a verdict under way belongs to one case.
      renderItem={({ item }) => <CaseCard key={item.id} item={item} />}
      empty={<NothingIn list="cases" />}
    />
  );
}

export function Decisions({ list }: { list: DecisionList }): ReactNode {
  return (
    <PagedListView
      list={useDecisions(list)}
      skeleton="posts"
      renderItem={({ item }) => <DecisionCard item={item} />}
      empty={<NothingIn list={list} />}
    />
  );
}

function NothingIn({ list }: { list: DecisionList | 'cases' }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="shield"
      title={t(`moderation.lists.${list}.empty`)}
      hint={t(`moderation.lists.${list}.hint`)}
    />
  );
}
