import { isDeletedProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButtons } from '@features/calls';
import { usePublicProfile } from '@features/friends';
import { useChatFace, useChatState, type Chat } from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { Header } from '@shared/components/Header';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useIsInFront } from '@shared/device/useDevice';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';

export function ConversationHeader({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { peer, avatar, isOnline, typingText } = useChatFace(chat);
  const liveStatus = typingText ?? (isOnline ? t('common.online') : null);

  if (peer && isDeletedProfile(peer)) return <Header title={peer.display_name} />;

  function openDetails(): void {
    if (peer) navigation.navigate('MemberProfile', { profileId: peer.id });
    else navigation.navigate('GroupInfo', { conversationId: chat.id });
  }

  const title = (
    <Touchable className="min-h-11 flex-row items-center gap-3" onPress={openDetails}>
      <Avatar of={avatar} size="small" isOnline={isOnline} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {avatar.display_name}
        </Text>
        {liveStatus !== null && (
          <Text variant="caption" color="success" numberOfLines={1}>
            {liveStatus}
          </Text>
        )}
        {!liveStatus && peer && <LastSeen profileId={peer.id} />}
        {!liveStatus && !peer && (
          <Text variant="caption" color="secondary">
            {t('groups.members', { count: chat.members.length })}
          </Text>
        )}
      </View>
    </Touchable>
  );

  return (
    <Header title={title}>
      <CallButtons conversationId={chat.id} />
    </Header>
  );
}

function LastSeen({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const heard = useChatState(state => state.presence[profileId]);
  // "Online" lapses in the background too, where nothing should be fetched.
  const fetched = usePublicProfile(useIsInFront() ? profileId : undefined).data;

  // The profile says whether the time may be shown; a ping may have brought a newer one.
  if (!fetched?.last_seen) return null;
  const lastSeen =
    heard?.last_seen && heard.last_seen > fetched.last_seen ? heard.last_seen : fetched.last_seen;

  return (
    <Text variant="caption" color="secondary" numberOfLines={1}>
      {t('conversation.lastSeen', { when: dates.timeOrDay(lastSeen) })}
    </Text>
  );
}
