import { useTranslation } from 'react-i18next';

import { useNameOf } from '@features/friends';
import { useNameText } from '@shared/i18n/useNameText';
import { useSession } from '@shared/session/useSession';
import { tintAt, tintFor } from '@shared/theme/tints';
import type { Color } from '@shared/theme/tokens';
import { firstNameOf } from '@shared/utils/names';

import { memberOf, peerOf, placesIn } from '../store/chat';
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

/** The same for a tight spot. The words for a deleted account are no name, and stay whole. */
export function useMemberFirstName(chatId: string, profileId: string): string {
  const { t } = useTranslation();
  const name = useMemberName(chatId, profileId);

  return name === t('common.deletedUser') ? name : firstNameOf(name);
}

/** The colour of someone's name and avatar in a chat. */
export function useMemberTint(chatId: string, profileId: string): Color {
  return useChatState(({ chats: { [chatId]: chat } }) =>
    chat?.kind === 'group' ? tintAt(placesIn(chat).indexOf(profileId)) : tintFor(profileId),
  );
}

/** Someone's part in a sentence, in the form that the language's grammar gives it. */
export function useNameAs(part: 'actor' | 'subject', chatId: string, profileId?: string): string {
  const { t } = useTranslation();
  const name = useMemberName(chatId, profileId);
  const isSelf = profileId === useSession().memberId;

  return t(`messages.notices.${part}.${isSelf ? 'you' : 'named'}`, { name });
}

/** A group's title, or the other person's name. It is empty for a chat that the phone lacks. */
export function useChatTitle(chatId: string | undefined): string {
  const nameText = useNameText();
  const { memberId } = useSession();

  return useChatState(({ chats }) => {
    const chat = chats[chatId ?? ''];

    return chat?.title ?? nameText(peerOf(chat, memberId)?.display_name ?? '');
  });
}
