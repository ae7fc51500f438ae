import type { ComponentProps, ReactNode } from 'react';

import { Avatar } from '@shared/components/Avatar';

import { useMemberName, useMemberTint } from '../hooks/useMemberName';
import { useChatState } from '../hooks/useMessageEngine';
import { memberOf } from '../store/chat';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  chatId: string;
  profileId: string;
}

/** Someone in a chat. After they have left it, only their initials show. */
export function MemberAvatar({ chatId, profileId, size = 'small' }: Props): ReactNode {
  const display_name = useMemberName(chatId, profileId);
  const tint = useMemberTint(chatId, profileId);
  const profile = useChatState(({ chats }) => memberOf(chats[chatId], profileId)?.profile);

  return <Avatar of={profile ?? { id: profileId, display_name }} size={size} tint={tint} />;
}
