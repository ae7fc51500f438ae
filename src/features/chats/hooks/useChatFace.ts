import type { PublicProfile } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import type { Chat } from '../store/chat';
import { useChatState } from './useChatEngine';

interface ChatFace {
  /** The other person, in a direct chat. */
  peer: PublicProfile | undefined;
  avatar: Pick<PublicProfile, 'id' | 'display_name'>;
  isOnline: boolean;
  isTyping: boolean;
}

/** How a chat presents itself in the list and in its header. */
export function useChatFace(chat: Chat): ChatFace {
  const { memberId } = useSession();
  const other = chat.members.find(member => member.profile_id !== memberId);
  const peer = chat.kind === 'direct' ? other?.profile : undefined;

  const live = useChatState(({ presence, typing }) => ({
    isOnline: presence[peer?.id ?? '']?.isOnline ?? false,
    isTyping: Boolean(typing[chat.id]?.length),
  }));

  return { peer, avatar: peer ?? { id: chat.id, display_name: chat.title ?? '' }, ...live };
}
