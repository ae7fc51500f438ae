import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeopleList, useCircle } from '@features/friends';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCircle('blocked');

  const empty = (
    <EmptyState
      icon="block"
      title={t('friends.lists.blocked.empty')}
      hint={t('friends.lists.blocked.hint')}
    />
  );

  return (
    <Screen>
      <Header title={t('settings.privacy.blocked')} />

      <QueryView query={query} skeleton="rows">
        {people => <PeopleList people={people} empty={empty} />}
      </QueryView>
    </Screen>
  );
}
