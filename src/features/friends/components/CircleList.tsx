import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';

import { useCircle } from '../hooks/useCircle';
import type { Circle } from '../store/relations';
import { PeopleList } from './PeopleList';

export function CircleList({ circle }: { circle: Circle }): ReactNode {
  const { t } = useTranslation();
  const query = useCircle(circle);

  return (
    <PeopleList
      query={query}
      empty={
        <EmptyState
          icon={circle === 'blocked' ? 'block' : 'group'}
          title={t(`friends.lists.${circle}.empty`)}
          hint={t(`friends.lists.${circle}.hint`)}
        />
      }
    />
  );
}
