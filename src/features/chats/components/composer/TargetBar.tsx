import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';

import { useConversationControls, type Target } from '../../hooks/conversation/useConversation';
import { Quote } from '../message/Quote';

/** Shows which message is being replied to or edited. */
export function TargetBar({ chatId, target }: { chatId: string; target: Target }): ReactNode {
  const { t } = useTranslation();
  const { clearTarget } = useConversationControls();

  return (
    <View className="-mb-1 flex-row items-center gap-1 rounded-card bg-surface pl-3">
      <Icon name={target.mode} size={20} color="accent" label={t(`chats.${target.mode}`)} />
      <View className="flex-1">
        <Quote chatId={chatId} messageId={target.messageId} />
      </View>
      <IconButton icon="close" label={t(`chats.cancel.${target.mode}`)} onPress={clearTarget} />
    </View>
  );
}
