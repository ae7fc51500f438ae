import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useUnsentActions, type OutgoingMessage } from '@features/messages';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';

import { useConversationControls } from '../conversation/useConversation';
import { useCopyAction } from './useCopyAction';

/** Returns the function that opens the action sheet of a message that has not been sent yet. */
export function useOutgoingMenu(outgoing: OutgoingMessage): () => void {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { edit } = useConversationControls();
  const dialogs = useDialogs();
  const unsent = useUnsentActions(outgoing);
  const { content, original } = outgoing.payload;
  const body = content.body ?? '';
  const copy = useCopyAction(body);

  const change: MenuAction = {
    label: t('conversation.edit'),
    icon: 'edit',
    onPress: () => edit({ id: outgoing.id, body, save: unsent.edit }),
  };
  const remove: MenuAction = {
    label: t('common.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () =>
      dialogs.confirm({
        title: t('conversation.deleteTitle'),
        message: t('conversation.deleteUnsent'),
        confirmLabel: t('common.delete'),
        onConfirm: unsent.remove,
      }),
  };

  return () => {
    haptics.tick();
    dialogs.showMenu({
      title: t('conversation.menuTitle'),
      actions: compact([body && copy, body && !original && change, remove]),
    });
  };
}
