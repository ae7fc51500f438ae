import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';

import { useCircle } from '../hooks/useCircle';
import { useHandleSearch } from '../hooks/usePeople';
import { peopleNamed } from '../store/relations';
import { PeopleList } from './PeopleList';

/** Friends are found by name, on the phone. Anyone else is found only by handle. */
export function SearchResults({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const { data: byHandle, error, refetch } = useHandleSearch(typed);
  const friends = peopleNamed(typed, useCircle('friend').data ?? []);
  const data =
    friends.length > 0 ? unionBy(friends, byHandle ?? [], person => person.id) : byHandle;

  return (
    <PeopleList
      query={{ data, error, refetch }}
      empty={
        <EmptyState icon="search" title={t('friends.noMatch')} hint={t('friends.noMatchHint')} />
      }
    />
  );
}
