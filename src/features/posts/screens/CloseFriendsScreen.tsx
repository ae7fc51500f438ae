import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FriendChecklist } from '@features/friends';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { useSession } from '@shared/session/useSession';

import { useCloseFriendIds } from '../hooks/useCloseFriendIds';
import { CLOSE_FRIEND } from '../store/kinds';

export function CloseFriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const query = useCloseFriendIds();

  return (
    <Screen>
      <Header title={t('posts.audiences.close_friends')} />
      <View className="px-4 pb-3">
        <Note>{t('posts.closeFriends.note')}</Note>
      </View>

      <QueryView query={query} skeleton="rows">
        {closeIds => (
          <FriendChecklist
            chosenIds={closeIds}
            onToggle={friendId =>
              outbox.add(CLOSE_FRIEND, { friendId, isClose: !closeIds.includes(friendId) })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
