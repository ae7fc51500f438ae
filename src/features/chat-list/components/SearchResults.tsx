import type { Message } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { chatsNamed, useHeldChats, useMessageSearch } from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';
import { Text } from '@shared/components/Text';
import { useIsOnline } from '@shared/device/useDevice';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useSession } from '@shared/session/useSession';

import { fromFirstMatch } from '../store/excerpt';
import { ChatRow } from './ChatRow';
import { MessageLink } from './MessageLink';

const MOST_CHATS_SHOWN = 10;

/** What one chat holds or, without one, the chats and messages that match. */
export function SearchResults({ typed, chatId }: { typed: string; chatId?: string }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const asked = useDebounced(typed);
  const messages = useMessageSearch(asked, chatId);
  const held = useHeldChats();
  const chats = chatId ? [] : chatsNamed(typed, held, memberId).slice(0, MOST_CHATS_SHOWN);
  const isOnline = useIsOnline();

  return (
    <PagedListView
      list={messages}
      renderItem={({ item }) => <Match message={item} asked={asked} />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {chats.length > 0 && <Heading>{t('chatList.title')}</Heading>}
          {chats.map(chat => (
            <ChatRow key={chat.id} chat={chat} />
          ))}
          <Heading>
            {t(isOnline ? 'chatList.search.messages' : 'chatList.search.onThisPhone')}
          </Heading>
        </>
      }
      empty={
        <EmptyState
          icon="search-off"
          title={t('chatList.search.empty')}
          hint={t('chatList.search.hint')}
        />
      }
    />
  );
}

const Match = memo(function Match({
  message,
  asked,
}: {
  message: Message;
  asked: string;
}): ReactNode {
  return <MessageLink message={{ ...message, body: fromFirstMatch(message.body ?? '', asked) }} />;
});

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="secondary" className="px-4 pb-1 pt-3">
      {children}
    </Text>
  );
}
