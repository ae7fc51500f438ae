import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { friendService } from '../services/friendService';
import { PeopleList } from './PeopleList';

export function Suggestions(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const query = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['suggestions'],
    queryFn: () => friendService.listSuggestions(api),
    staleTime: 0,
  });

  return (
    <PeopleList
      query={query}
      empty={
        <EmptyState
          icon="groups"
          title={t('friends.lists.suggested.empty')}
          hint={t('friends.lists.suggested.hint')}
        />
      }
    />
  );
}
