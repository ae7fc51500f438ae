import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendList, PersonRow } from '@features/friends';
import { Header } from '@shared/components/Header';
import { IconBadge } from '@shared/components/IconBadge';
import { IconButton } from '@shared/components/IconButton';
import { ListRow } from '@shared/components/ListRow';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { useOpenDirectChat } from '../hooks/useStartChat';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactNode {
  const { t } = useTranslation();
  const chat = useOpenDirectChat();

  return (
    <Screen>
      <Header title={t('chatList.newChat')}>
        <IconButton
          icon="person-add"
          label={t('friends.add')}
          onPress={() => navigation.navigate('Friends')}
        />
      </Header>

      <FriendList
        header={
          <ListRow
            title={t('groups.new')}
            leading={<IconBadge icon="group-add" size={52} />}
            onPress={() => navigation.navigate('NewGroup')}
          />
        }
        renderFriend={friend => (
          <PersonRow
            profile={friend}
            disabled={chat.isOpening}
            onPress={() => chat.open(friend.id)}
          />
        )}
      />
    </Screen>
  );
}
