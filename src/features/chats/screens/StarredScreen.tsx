import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';

import { MessageLink } from '../components/list/MessageLink';
import { useStarredMessages } from '../hooks/list/useFoundMessages';

export function StarredScreen(): ReactNode {
  const { t } = useTranslation();
  const starred = useStarredMessages();

  return (
    <Screen>
      <Header title={t('chats.starredTitle')} />
      <PagedListView
        list={starred}
        renderItem={({ item }) => <MessageLink message={item} />}
        empty={<EmptyState icon="star" title={t('chats.noStars')} hint={t('chats.noStarsHint')} />}
      />
    </Screen>
  );
}
