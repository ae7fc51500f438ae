import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectChatRows, useOpenDirectChat } from '@features/chat-list';
import { FriendshipButtons, PartingRows, useRelation } from '@features/friends';
import { Button } from '@shared/components/Button';

export function MemberActions({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const relation = useRelation(profile.id);
  const chat = useOpenDirectChat();

  if (!relation || relation.kind === 'self') return null;

  return (
    <>
      <View className="flex-row justify-center gap-2 pb-2">
        {relation.kind === 'friend' ? (
          <Button
            icon="chat-bubble"
            label={t('profile.message')}
            isBusy={chat.isOpening}
            onPress={() => chat.open(profile.id)}
          />
        ) : (
          <FriendshipButtons profile={profile} size="medium" />
        )}
      </View>
      <DirectChatRows profileId={profile.id} />
      <PartingRows profile={profile} />
    </>
  );
}
