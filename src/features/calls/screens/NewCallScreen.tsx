import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendList, PersonRow } from '@features/friends';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

import { MediaButtons } from '../components/CallButtons';
import { useCallFriend } from '../hooks/useCallFriend';

export function NewCallScreen(): ReactNode {
  const { t } = useTranslation();
  const callFriend = useCallFriend();

  return (
    <Screen>
      <Header title={t('calls.newCall')} />

      <FriendList
        renderFriend={friend => (
          <PersonRow
            profile={friend}
            actions={<MediaButtons onPress={media => callFriend(friend.id, media)} />}
          />
        )}
      />
    </Screen>
  );
}
