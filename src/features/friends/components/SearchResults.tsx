import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';

import { useHandleSearch } from '../hooks/usePeople';
import { PeopleList } from './PeopleList';

export function SearchResults({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const query = useHandleSearch(typed);

  return (
    <PeopleList
      query={query}
      empty={
        <EmptyState icon="search" title={t('friends.noMatch')} hint={t('friends.noMatchHint')} />
      }
    />
  );
}
