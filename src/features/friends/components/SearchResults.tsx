import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { QueryView } from '@shared/components/QueryView';

import { useHandleSearch } from '../hooks/usePeople';
import { PeopleList } from './PeopleList';

export function SearchResults({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const query = useHandleSearch(typed);

  return (
    <QueryView query={query} skeleton="rows">
      {people => (
        <PeopleList
          people={people}
          empty={
            <EmptyState
              icon="search"
              title={t('friends.noMatch')}
              hint={t('friends.noMatchHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
