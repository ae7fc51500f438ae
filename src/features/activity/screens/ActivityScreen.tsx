import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';
import { useAppNavigation } from '@shared/navigation/routes';

import { ActivityRow } from '../components/ActivityRow';
import { useActivity, useMarkSeen } from '../hooks/useActivity';
import { groupLikes } from '../store/groups';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useActivity();
  const newIds = useMarkSeen(list.data);

  return (
    <Screen>
      <Header title={t('activity.title')}>
        <IconButton
          icon="notifications-none"
          label={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Header>

      <PagedListView
        list={{ ...list, data: list.data && groupLikes(list.data) }}
        renderItem={({ item }) => <ActivityRow {...item} isNew={newIds.includes(item.id)} />}
        empty={
          <EmptyState icon="favorite" title={t('activity.empty')} hint={t('activity.emptyHint')} />
        }
      />
    </Screen>
  );
}
