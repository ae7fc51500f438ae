import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { CountBadge } from '@shared/components/CountBadge';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useChatFace } from '../../hooks/useChatFace';
import type { Chat } from '../../store/chat';
import { unreadCountOf } from '../../store/marks';
import { ChatPreview } from './ChatPreview';

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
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
          <CountBadge count={unread} label={t('chats.unread', { count: unread })} />
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: chat.id })}
    />
  );
});
