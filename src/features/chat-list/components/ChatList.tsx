import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatList, type Chat, type ChatView } from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { List } from '@shared/components/List';
import { QueryView } from '@shared/components/QueryView';
import { useAppNavigation } from '@shared/navigation/routes';

import { ChatRow } from './ChatRow';

const ICONS = {
  all: 'chat-bubble',
  unread: 'done-all',
  groups: 'group',
  archived: 'archive',
} as const;

export function ChatList({ view, header }: { view: ChatView; header?: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useChatList(view);
  const hasArchived = Boolean(useChatList('archived').data?.length);
  const emptiness = view === 'all' && hasArchived ? 'allArchived' : view;

  const firstSteps = {
    all: { label: t('chatList.start'), onPress: () => navigation.navigate('NewChat') },
    groups: { label: t('groups.new'), onPress: () => navigation.navigate('NewGroup') },
    unread: undefined,
    archived: undefined,
  };

  return (
    <QueryView query={list} skeleton="rows">
      {chats => (
        <List
          key={view}
          data={chats}
          keyExtractor={chat => chat.id}
          renderItem={renderChat}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon={ICONS[view]}
              title={t(`chatList.views.${emptiness}.empty`)}
              hint={t(`chatList.views.${emptiness}.hint`)}
              action={firstSteps[view]}
            />
          }
        />
      )}
    </QueryView>
  );
}

function renderChat({ item }: { item: Chat }): ReactElement {
  return <ChatRow chat={item} />;
}
