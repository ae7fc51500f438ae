import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallFriend } from '@features/calls';
import { useOpenDirectChat } from '@features/chat-list';
import { FriendshipButtons, useRelation } from '@features/friends';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';

export function MemberActions({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const isFriend = useRelation(profile.id)?.kind === 'friend';
  const chat = useOpenDirectChat();
  const { call, pendingId } = useCallFriend();

  return (
    <View className="flex-row flex-wrap justify-center gap-2 pb-2">
      {isFriend ? (
        <>
          <Button
            icon="chat-bubble"
            label={t('profile.message')}
            isBusy={chat.isOpening}
            onPress={() => chat.open(profile.id)}
          />
          <Button
            variant="secondary"
            icon="call"
            label={t('profile.page.call')}
            isBusy={pendingId !== null}
            onPress={() => call(profile.id, 'audio')}
          />
          <IconButton
            variant="tonal"
            icon="videocam"
            label={t('calls.media.video')}
            onPress={() => call(profile.id, 'video')}
          />
        </>
      ) : (
        <FriendshipButtons profile={profile} size="medium" />
      )}
    </View>
  );
}
