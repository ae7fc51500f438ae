import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FriendList, PersonRow } from '@features/friends';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { colors } from '@shared/theme/tokens';

import { MediaButtons } from '../components/CallButtons';
import { useCallFriend } from '../hooks/useCallFriend';

export function NewCallScreen(): ReactNode {
  const { t } = useTranslation();
  const { call, pendingId } = useCallFriend();

  return (
    <Screen>
      <Header title={t('calls.newCall')} />

      <FriendList
        renderFriend={friend => (
          <PersonRow
            profile={friend}
            actions={
              friend.id === pendingId ? (
                <ActivityIndicator aria-label={t('calls.status.calling')} color={colors.accent} />
              ) : (
                <MediaButtons onPress={media => call(friend.id, media)} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
