import { isDeletedProfile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useRelation } from '@features/friends';
import { useSession } from '@shared/session/useSession';

import { peerOf, type Chat } from '../store/chat';

/** Says why a direct chat takes no message. A member is never told that they were blocked. */
export function useWhyClosed(chat: Chat): string | undefined {
  const { t } = useTranslation();
  const peer = peerOf(chat, useSession().memberId);
  const relation = useRelation(peer?.id);

  if (peer && isDeletedProfile(peer)) return t('messages.accountDeleted');
  if (relation?.kind !== 'blocked') return undefined;
  return t('messages.youBlocked', { name: relation.profile.display_name });
}
