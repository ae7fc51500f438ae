import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { useAppNavigation } from '@shared/navigation/routes';

import { useCircle } from '../hooks/useCircle';
import type { Circle } from '../store/relations';
import { PeopleList } from './PeopleList';

export function CircleList({ circle }: { circle: Circle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCircle(circle);

  const findFriends = {
    label: t('friends.contacts.title'),
    onPress: () => navigation.navigate('Contacts'),
  };

  return (
    <PeopleList
      query={query}
      empty={
        <EmptyState
          icon={circle === 'blocked' ? 'block' : 'group'}
          title={t(`friends.lists.${circle}.empty`)}
          hint={t(`friends.lists.${circle}.hint`)}
          action={circle === 'friend' ? findFriends : undefined}
        />
      }
    />
  );
}
