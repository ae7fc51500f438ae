import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryLine, useMemberTint, useQuoted, useSummary } from '@features/messages';
import { Touchable } from '@shared/components/Touchable';
import { colors, type Color } from '@shared/theme/tokens';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { SenderName } from './SenderName';

interface Props {
  chatId: string;
  messageId: string;
  onLongPress?: () => void;
}

/** A quoted message, which leads to the original. */
export function Quote({ chatId, messageId, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { jumpTo } = useConversationControls();
  const quoted = useQuoted(chatId, messageId);

  if (typeof quoted === 'string') {
    return (
      <Frame color="secondary">
        <SummaryLine
          text={t(quoted === 'loading' ? 'common.loading' : 'conversation.unavailable')}
        />
      </Frame>
    );
  }

  return (
    <Touchable onPress={() => jumpTo(messageId)} onLongPress={onLongPress}>
      <Quoted message={quoted} />
    </Touchable>
  );
}

function Quoted({ message }: { message: Message }): ReactNode {
  return (
    <Frame color={useMemberTint(message.conversation_id, message.sender_id)}>
      <SenderName message={message} />
      <SummaryLine {...useSummary(message)} />
    </Frame>
  );
}

function Frame({ color, children }: { color: Color; children: ReactNode }): ReactNode {
  return (
    <View className="m-1 min-h-[50px] min-w-36 flex-row overflow-hidden rounded-xl bg-ground/40">
      <View className="w-1" style={{ backgroundColor: colors[color] }} />
      <View className="shrink justify-center px-2.5 py-1.5">{children}</View>
    </View>
  );
}
