import { isDeletedProfile, type PublicProfile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useNameText } from '@shared/i18n/useNameText';
import { useSession } from '@shared/session/useSession';
import { firstNameOf } from '@shared/utils/names';

import { memberOf, peerOf, type Chat } from '../store/chat';
import { useChatState } from './useMessageEngine';

interface ChatFace {
  /** The other person, in a direct chat. */
  peer: PublicProfile | undefined;
  avatar: Pick<PublicProfile, 'id' | 'display_name' | 'avatar_url'>;
  isOnline: boolean;
  /** Says who is typing, while anyone is. */
  typingText: string | null;
}

/** How a chat presents itself in the list and in its header. */
export function useChatFace(chat: Chat): ChatFace {
  const { t } = useTranslation();
  const nameText = useNameText();
  const { memberId } = useSession();
  const profile = peerOf(chat, memberId);
  const peer = profile && { ...profile, display_name: nameText(profile.display_name) };

  const isOnline = useChatState(({ presence }) => presence[peer?.id ?? '']?.isOnline ?? false);
  const typistIds = useChatState(({ typing }) => typing[chat.id] ?? []);

  function typingText(): string | null {
    if (typistIds.length === 0) return null;
    if (peer) return t('messages.typing');

    const names = typistIds.map(id => firstNameOf(memberOf(chat, id)?.profile.display_name ?? ''));
    return t('messages.typingInGroup', { count: names.length, names: names.join(', ') });
  }

  return {
    peer,
    avatar: peer ?? {
      id: chat.id,
      display_name: chat.title ?? '',
      avatar_url: chat.avatar_url ?? null,
    },
    isOnline: isOnline && peer !== undefined && !isDeletedProfile(peer),
    typingText: typingText(),
  };
}
