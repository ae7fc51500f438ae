import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SearchField } from '@shared/components/SearchField';
import type { ScreenProps } from '@shared/navigation/routes';

import { SearchResults } from '../components/SearchResults';

export function ChatSearchScreen({ route }: ScreenProps<'ChatSearch'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const label = t('chatList.search.inChat');

  return (
    <Screen>
      <Header
        title={<SearchField autoFocus label={label} value={typed} onChangeText={setTyped} />}
      />

      {typed.trim() ? (
        <SearchResults typed={typed.trim()} chatId={route.params.conversationId} />
      ) : (
        <ScrollBody>
          <EmptyState icon="search" title={label} hint={t('chatList.search.inChatHint')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
