import type { Message } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { DELETE, STAR } from '@features/messages';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

type BulkAction = 'forward' | 'star' | 'deleteForMe' | 'deleteForEveryone';

/** What works the same on one message, an album and a selection. */
export function useBulkActions(
  messages: Message[],
  areStarred: boolean,
  onDone?: () => void,
): Record<BulkAction, MenuAction> {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const count = messages.length;

  function forEach(act: (message: Message) => void): void {
    messages.forEach(act);
    onDone?.();
  }

  function deletion(scope: 'me' | 'everyone'): MenuAction {
    const label = t(`conversation.deleteFor.${scope}.label`);

    return {
      label,
      icon: scope === 'me' ? 'delete' : 'delete-forever',
      isDestructive: true,
      onPress: () =>
        dialogs.confirm({
          title: t('conversation.deleteTitle', { count }),
          message: t(`conversation.deleteFor.${scope}.message`, { count }),
          confirmLabel: label,
          onConfirm: () =>
            forEach(({ id, conversation_id: chatId }) =>
              outbox.add(DELETE, { chatId, message_id: id, scope }),
            ),
        }),
    };
  }

  return {
    forward: {
      label: t('conversation.forward'),
      icon: 'shortcut',
      onPress() {
        navigation.navigate('Share', { originals: messages });
        onDone?.();
      },
    },
    star: {
      label: t(areStarred ? 'conversation.unstar' : 'conversation.star'),
      icon: areStarred ? 'star-border' : 'star',
      onPress: () => forEach(message => outbox.add(STAR, { message, isStarred: !areStarred })),
    },
    deleteForMe: deletion('me'),
    deleteForEveryone: deletion('everyone'),
  };
}
