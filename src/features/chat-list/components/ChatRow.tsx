import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  nextMentionIdOf,
  unreadCountOf,
  useChatFace,
  useChatPreferences,
  type Chat,
} from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { CountBadge } from '@shared/components/CountBadge';
import { useDialogs } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useChatActions } from '../hooks/useChatActions';
import { ChatPreview } from './ChatPreview';

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const dialogs = useDialogs();
  const actions = useChatActions(chat);
  const { pinned, muted } = useChatPreferences(chat);
  const { avatar, isOnline, typingText } = useChatFace(chat);
  const unread = unreadCountOf(chat);
  const isMentioned = nextMentionIdOf(chat, useSession().memberId) !== undefined;

  return (
    <ListRow
      title={avatar.display_name}
      leading={<Avatar of={avatar} isOnline={isOnline} />}
      subtitle={
        typingText ? (
          <Text variant="detail" color="success" numberOfLines={1}>
            {typingText}
          </Text>
        ) : (
          <ChatPreview chat={chat} />
        )
      }
      trailing={
        <View className="min-h-11 items-end gap-1.5 pt-0.5">
          <Text
            variant="caption"
            color={unread > 0 ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {dates.timeOrDay(chat.last_message?.sent_at ?? chat.active_at)}
          </Text>
          <View className="flex-row items-center gap-1">
            {muted && (
              <Icon
                name="notifications-off"
                size={16}
                color="secondary"
                label={t('chatList.preferences.muted.label')}
              />
            )}
            {pinned && (
              <Icon
                name="push-pin"
                size={16}
                color="secondary"
                label={t('chatList.preferences.pinned.label')}
              />
            )}
            {isMentioned && (
              <Icon
                name="alternate-email"
                size={16}
                color="accent"
                label={t('chatList.mentioned')}
              />
            )}
            <CountBadge count={unread} label={t('chatList.unread', { count: unread })} />
          </View>
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: chat.id })}
      onLongPress={() => dialogs.showMenu({ title: avatar.display_name, actions })}
    />
  );
});
