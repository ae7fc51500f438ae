import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCircle } from '@features/friends';
import { EmptyState } from '@shared/components/EmptyState';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { List } from '@shared/components/List';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { useAppNavigation } from '@shared/navigation/routes';

import { ChatRow } from '../components/list/ChatRow';
import { useChatList } from '../hooks/useChatList';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useChatList();
  const requests = useCircle('received').data;
  const startChat = (): void => navigation.navigate('NewChat');

  return (
    <Screen>
      <TabHeader title={t('chats.title')}>
        <IconButton
          icon="star"
          variant="tonal"
          label={t('chats.starredTitle')}
          onPress={() => navigation.navigate('Starred')}
        />
        <IconButton
          icon="group"
          variant="tonal"
          label={t('friends.title')}
          count={requests?.length}
          onPress={() => navigation.navigate('Friends')}
        />
        <IconButton icon="add" variant="primary" label={t('chats.newChat')} onPress={startChat} />
      </TabHeader>

      <QueryView query={list} skeleton="rows">
        {chats => (
          <List
            data={chats}
            keyExtractor={chat => chat.id}
            renderItem={({ item }) => <ChatRow chat={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="chat-bubble"
                title={t('chats.empty')}
                hint={t('chats.emptyHint')}
                action={{ label: t('chats.start'), onPress: startChat }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
