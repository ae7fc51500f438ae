import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { nextMentionIdOf, useChatState } from '@features/messages';
import { IconButton } from '@shared/components/IconButton';
import { useSession } from '@shared/session/useSession';
import { shadows } from '@shared/theme/tokens';

import { useConversationControls } from '../../hooks/conversation/useConversation';

/** They float over a list that is away from its end. */
export function JumpButtons({
  chatId,
  unreadCount,
}: {
  chatId: string;
  unreadCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { jumpTo, jumpToNewest } = useConversationControls();
  const mentionId = useChatState(({ chats }) => nextMentionIdOf(chats[chatId], memberId));

  return (
    <View className="absolute bottom-2 right-4 gap-3">
      {mentionId !== undefined && (
        <IconButton
          icon="alternate-email"
          variant="primary"
          label={t('conversation.jumpToMention')}
          onPress={() => jumpTo(mentionId)}
        />
      )}
      <View className="rounded-full" style={shadows.floating}>
        <IconButton
          icon="keyboard-double-arrow-down"
          variant="tonal"
          label={t('conversation.jumpToLatest')}
          count={unreadCount}
          onPress={jumpToNewest}
        />
      </View>
    </View>
  );
}
