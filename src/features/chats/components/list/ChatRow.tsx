import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { CountBadge } from '@shared/components/CountBadge';
import { useDialogs } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useChatActions } from '../../hooks/list/useChatActions';
import { useChatState } from '../../hooks/useChatEngine';
import { useChatFace } from '../../hooks/useChatFace';
import type { Chat } from '../../store/chat';
import { preferencesOf } from '../../store/chatList';
import { unreadCountOf } from '../../store/marks';
import { ChatPreview } from './ChatPreview';

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const dialogs = useDialogs();
  const actions = useChatActions(chat);
  const { pinned, muted } = useChatState(state => preferencesOf(state, chat));
  const { avatar, isOnline, typingText } = useChatFace(chat);
  const unread = unreadCountOf(chat, useSession().memberId);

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
          <ChatPreview chatId={chat.id} />
        )
      }
      trailing={
        <View className="min-h-11 items-end gap-1.5 pt-0.5">
          <Text
            variant="caption"
            color={unread > 0 ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {dates.timeOrDay(chat.active_at)}
          </Text>
          <View className="flex-row items-center gap-1">
            {muted && (
              <Icon
                name="notifications-off"
                size={16}
                color="secondary"
                label={t('chats.preferences.muted.label')}
              />
            )}
            {pinned && (
              <Icon
                name="push-pin"
                size={16}
                color="secondary"
                label={t('chats.preferences.pinned.label')}
              />
            )}
            <CountBadge count={unread} label={t('chats.unread', { count: unread })} />
          </View>
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: chat.id })}
      onLongPress={() => dialogs.showMenu({ title: avatar.display_name, actions })}
    />
  );
});
