import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCircle } from '@features/friends';
import { CHAT_FILTERS, type ChatView } from '@features/messages';
import { ChipRow } from '@shared/components/Chip';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import { useAppNavigation } from '@shared/navigation/routes';

import { ArchiveRow } from '../components/ArchiveRow';
import { ChatList } from '../components/ChatList';
import { SearchResults } from '../components/SearchResults';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = useCircle('received').data;
  const [view, setView] = useState<ChatView>('all');
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';

  return (
    <Screen>
      <TabHeader title={t('chatList.title')}>
        <IconButton
          icon="star"
          variant="tonal"
          label={t('chatList.starredTitle')}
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
          label={t('chatList.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
      </TabHeader>

      <View className="gap-2 px-4 pb-1">
        <SearchField label={t('chatList.search.label')} value={typed} onChangeText={setTyped} />
        {!isSearching && (
          <ChipRow
            options={CHAT_FILTERS}
            selected={view}
            labelOf={option => t(`chatList.views.${option}.label`)}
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
