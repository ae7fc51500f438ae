import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import type { ScreenProps } from '@shared/navigation/routes';

import { useVisitors } from '../hooks/usePosts';

const ICONS = { likes: 'favorite-border', views: 'visibility' } as const;

/** Who liked a post, or who viewed an Update. */
export function VisitorsScreen({ route, navigation }: ScreenProps<'Visitors'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { postId, visits } = route.params;
  const visitors = useVisitors(postId, visits);

  return (
    <Screen>
      <Header title={t(`posts.${visits}.title`)} />

      <PagedListView
        list={visitors}
        renderItem={({ item }) => (
          <PersonRow
            profile={item}
            onPress={() => navigation.navigate('MemberProfile', { profileId: item.id })}
            trailing={
              <Text variant="caption" color="secondary">
                {dates.timeOrDay(item.at)}
              </Text>
            }
          />
        )}
        empty={
          <EmptyState
            icon={ICONS[visits]}
            title={t(`posts.${visits}.empty`)}
            hint={t(`posts.${visits}.hint`)}
          />
        }
      />
    </Screen>
  );
}
