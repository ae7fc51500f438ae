import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { List } from '@shared/components/List';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';

import { MessageLink } from '../components/list/MessageLink';
import { useChatState } from '../hooks/useChatEngine';
import { useStarredMessages } from '../hooks/useStars';

export function StarredScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useStarredMessages();
  const chats = useChatState(state => state.chats);

  return (
    <Screen>
      <Header title={t('chats.starredTitle')} />

      <QueryView query={query} skeleton="rows">
        {messages => (
          <List
            data={messages}
            keyExtractor={message => message.id}
            renderItem={({ item: message }) => {
              const chat = chats[message.conversation_id];
              return chat ? <MessageLink chat={chat} message={message} /> : null;
            }}
            onEndReached={() =>
              query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
            }
            ListEmptyComponent={
              <EmptyState icon="star" title={t('chats.noStars')} hint={t('chats.noStarsHint')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
