import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';
import { Text } from '@shared/components/Text';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useSession } from '@shared/session/useSession';

import { useMessageSearch } from '../../hooks/list/useFoundMessages';
import { useChatState } from '../../hooks/useChatEngine';
import { chatsNamed } from '../../store/chatList';
import { fromFirstMatch } from '../../store/words';
import { ChatRow } from './ChatRow';
import { MessageLink } from './MessageLink';

const MOST_CHATS_SHOWN = 10;

/** Names are matched on the phone, so they are found offline too. */
export function SearchResults({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const asked = useDebounced(typed);
  const messages = useMessageSearch(asked);
  const chats = useChatState(state =>
    chatsNamed(typed, state, memberId).slice(0, MOST_CHATS_SHOWN),
  );

  return (
    <PagedListView
      list={messages}
      renderItem={({ item }) => (
        <MessageLink message={{ ...item, body: fromFirstMatch(item.body ?? '', asked) }} />
      )}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {chats.length > 0 && <Heading>{t('chats.title')}</Heading>}
          {chats.map(chat => (
            <ChatRow key={chat.id} chat={chat} />
          ))}
          <Heading>{t('chats.search.messages')}</Heading>
        </>
      }
      empty={
        <EmptyState
          icon="search-off"
          title={t('chats.search.empty')}
          hint={t('chats.search.hint')}
        />
      }
    />
  );
}

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="secondary" className="px-4 pb-1 pt-3">
      {children}
    </Text>
  );
}
