import { isDeletedProfile, type PublicProfile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useRelation } from '@features/friends';
import { useSession } from '@shared/session/useSession';

import { peerOf, type Chat } from '../store/chat';

interface WhyClosed {
  text: string;
  /** The other person, if unblocking them would open the chat. */
  blocked?: PublicProfile;
}

/** Says why a direct chat takes no message. A member is never told that they were blocked. */
export function useWhyClosed(chat: Chat): WhyClosed | undefined {
  const { t } = useTranslation();
  const peer = peerOf(chat, useSession().memberId);
  const relation = useRelation(peer?.id);

  if (peer && isDeletedProfile(peer)) return { text: t('messages.accountDeleted') };
  if (relation?.kind !== 'blocked') return undefined;

  const blocked = relation.profile;
  return { text: t('messages.youBlocked', { name: blocked.display_name }), blocked };
}
