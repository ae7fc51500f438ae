import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStarredMessages } from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';

import { MessageLink } from '../components/MessageLink';

export function StarredScreen(): ReactNode {
  const { t } = useTranslation();
  const starred = useStarredMessages();

  return (
    <Screen>
      <Header title={t('chatList.starredTitle')} />
      <PagedListView
        list={starred}
        renderItem={({ item }) => <MessageLink message={item} />}
        empty={
          <EmptyState icon="star" title={t('chatList.noStars')} hint={t('chatList.noStarsHint')} />
        }
      />
    </Screen>
  );
}
