import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCircle } from '@features/friends';
import { ChipRow } from '@shared/components/Chip';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import { useAppNavigation } from '@shared/navigation/routes';

import { ArchiveRow } from '../components/list/ArchiveRow';
import { ChatList } from '../components/list/ChatList';
import { SearchResults } from '../components/list/SearchResults';
import { CHAT_FILTERS, type ChatView } from '../store/chatList';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = useCircle('received').data;
  const [view, setView] = useState<ChatView>('all');
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';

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
        <IconButton
          icon="add"
          variant="primary"
          label={t('chats.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
      </TabHeader>

      <View className="gap-2 px-4 pb-1">
        <SearchField label={t('chats.search.label')} value={typed} onChangeText={setTyped} />
        {!isSearching && (
          <ChipRow
            options={CHAT_FILTERS}
            selected={view}
            labelOf={option => t(`chats.views.${option}.label`)}
            onSelect={setView}
          />
        )}
      </View>

      {isSearching ? (
        <SearchResults typed={typed.trim()} />
      ) : (
        <ChatList view={view} header={view === 'all' ? <ArchiveRow /> : undefined} />
      )}
    </Screen>
  );
}
