import type { ChatPreferences } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { ARRANGE, useChatPreferences, type Chat } from '@features/messages';
import type { MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

const ICONS = {
  pinned: { set: 'push-pin', unset: 'push-pin' },
  muted: { set: 'notifications-off', unset: 'notifications' },
  archived: { set: 'archive', unset: 'unarchive' },
} as const;

/** What a member can do with a whole chat, for its menu in the list and for its details. */
export function useChatActions(chat: Chat): MenuAction[] {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const preferences = useChatPreferences(chat);

  function toggle(preference: keyof ChatPreferences): MenuAction {
    const value = !preferences[preference];
    const verb = value ? 'set' : 'unset';

    return {
      label: t(`chatList.preferences.${preference}.${verb}`),
      icon: ICONS[preference][verb],
      onPress: () => outbox.add(ARRANGE, { chatId: chat.id, preference, value }),
    };
  }

  return [
    {
      label: t('chatList.search.inChat'),
      icon: 'search',
      onPress: () => navigation.navigate('ChatSearch', { conversationId: chat.id }),
    },
    {
      label: t('messages.files.title'),
      icon: 'perm-media',
      onPress: () => navigation.navigate('SharedFiles', { conversationId: chat.id }),
    },
    toggle('pinned'),
    toggle('muted'),
    toggle('archived'),
  ];
}
