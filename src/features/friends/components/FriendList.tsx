import type { PublicProfile } from '@tapri/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@shared/components/EmptyState';
import { List } from '@shared/components/List';
import { QueryView } from '@shared/components/QueryView';
import { SearchField } from '@shared/components/SearchField';
import { useAppNavigation } from '@shared/navigation/routes';

import { useCircle } from '../hooks/useCircle';
import { peopleNamed } from '../store/relations';

interface Props {
  exceptIds?: string[];
  /** A row above the friends. */
  header?: ReactElement;
  renderFriend: (friend: PublicProfile) => ReactElement;
}

/** The member's friends, to search by name or handle and pick from. */
export function FriendList({ exceptIds = [], header, renderFriend }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCircle('friend');
  const [typed, setTyped] = useState('');
  const search = typed.trim();

  function whyEmpty(friends: PublicProfile[]): 'noFriends' | 'noSuchFriend' | 'allFriendsHere' {
    if (friends.length === 0) return 'noFriends';
    return search ? 'noSuchFriend' : 'allFriendsHere';
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField label={t('friends.searchFriends')} value={typed} onChangeText={setTyped} />
      </View>
      <QueryView query={query} skeleton="rows">
        {friends => (
          <List
            data={(search ? peopleNamed(search, friends) : friends).filter(
              friend => !exceptIds.includes(friend.id),
            )}
            ListHeaderComponent={search ? null : header}
            keyExtractor={friend => friend.id}
            renderItem={({ item }) => renderFriend(item)}
            ListEmptyComponent={
              <EmptyState
                icon="group"
                title={t(`friends.${whyEmpty(friends)}`)}
                hint={t('friends.noFriendsHint')}
                action={{
                  label: t('friends.findFriends'),
                  onPress: () => navigation.navigate('Friends'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </View>
  );
}
