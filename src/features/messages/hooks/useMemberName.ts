import { useTranslation } from 'react-i18next';

import { useNameOf } from '@features/friends';
import { useNameText } from '@shared/i18n/useNameText';
import { useSession } from '@shared/session/useSession';

import { memberOf } from '../store/chat';
import { useChatState } from './useMessageEngine';

/** What to call someone in a chat, also after they have left it. */
export function useMemberName(chatId: string, profileId: string | undefined): string {
  const { t } = useTranslation();
  const nameText = useNameText();
  const { memberId } = useSession();
  const current = useChatState(
    ({ chats }) => memberOf(chats[chatId], profileId ?? '')?.profile.display_name,
  );
  const former = useNameOf(current ? undefined : profileId);

  if (profileId === memberId) return t('messages.you');
  return nameText(current ?? former ?? t('messages.someone'));
}
