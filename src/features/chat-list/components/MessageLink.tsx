import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';

import {
  SummaryLine,
  useChatFace,
  useChatState,
  useMemberFirstName,
  useSummary,
  useWithWaitingChanges,
  type Chat,
} from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';

/** A message away from its chat, which leads to its place there. */
export function MessageLink({ message }: { message: Message }): ReactNode {
  const chat = useChatState(state => state.chats[message.conversation_id]);
  const shown = useWithWaitingChanges(message);

  return chat && shown && <LinkRow chat={chat} message={shown} />;
}

function LinkRow({ chat, message }: { chat: Chat; message: Message }): ReactNode {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { avatar } = useChatFace(chat);
  const { text, icon } = useSummary(message);
  const sender = useMemberFirstName(chat.id, message.sender_id);

  return (
    <ListRow
      title={avatar.display_name}
      leading={<Avatar of={avatar} />}
      subtitle={<SummaryLine text={`${sender}: ${text}`} icon={icon} lines={3} />}
      trailing={
        <Text variant="caption" color="secondary">
          {dates.timeOrDay(message.sent_at)}
        </Text>
      }
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: chat.id, messageId: message.id })
      }
    />
  );
}
