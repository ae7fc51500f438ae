import type { ReactNode } from 'react';

import { memberOf, useChatList, type Chat } from '@features/messages';
import { useCardKinds } from '@shared/cards/cardKind';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';

import { useChatActions } from '../hooks/useChatActions';

export function ChatActionRows({ chat }: { chat: Chat }): ReactNode {
  const actions = useChatActions(chat);
  const kinds = useCardKinds();

  return (
    <RowGroup>
      {Object.entries(kinds).map(
        ([kind, { ChatRows }]) => ChatRows && <ChatRows key={kind} chatId={chat.id} />,
      )}
      {actions.map(({ label, icon, onPress }, place) => (
        <ListRow
          key={place}
          title={label}
          leading={<Icon name={icon} color="secondary" />}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}

/** For another member's profile. It shows nothing until the two have a chat. */
export function DirectChatRows({ profileId }: { profileId: string }): ReactNode {
  const direct = useChatList().data?.find(
    chat => chat.kind === 'direct' && memberOf(chat, profileId),
  );

  return direct && <ChatActionRows chat={direct} />;
}
